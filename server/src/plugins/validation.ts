import { AjvCompiler } from '@fastify/ajv-compiler';
import fastifyPlugin from 'fastify-plugin';
import { SHARED_SCHEMAS } from '../http/shared-schemas.ts';

/** Query strings, parameters and headers are text and need type coercion. In a JSON body it would turn `null` into `""`. */
export const validationPlugin = fastifyPlugin(async app => {
  for (const schema of SHARED_SCHEMAS) {
    app.addSchema(schema);
  }

  const buildCompiler = AjvCompiler();
  const schemas = { shared: SHARED_SCHEMAS };
  const compileCoercing = buildCompiler(schemas, { customOptions: {} });
  const compileStrict = buildCompiler(schemas, {
    customOptions: { coerceTypes: false },
  });
  app.setValidatorCompiler(route =>
    route.httpPart === 'body' ? compileStrict(route) : compileCoercing(route),
  );

  app.removeContentTypeParser('text/plain');
});
