/** Flattens the paths of an OpenAPI document. `route` has the form `GET /cases/{id}`. */
export function listOperations(document) {
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([methodName, operation]) => {
      const method = methodName.toUpperCase();
      return { ...operation, method, path, route: `${method} ${path}` };
    }),
  );
}
