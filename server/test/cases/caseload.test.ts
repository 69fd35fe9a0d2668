import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { createCaseFixtures, fetchPages } from './fixtures.ts';

const server = await startTestServer();
const { createCases, signInWithCase } = createCaseFixtures(server);

function revalidatePage(client, previousResponse, query = {}) {
  return client.get('/caseload', {
    query,
    headers: { 'if-none-match': previousResponse.headers.etag },
  });
}

describe('GET /caseload', () => {
  it("returns only the caller's open cases, in full", async () => {
    const { client, ownCase } = await signInWithCase('coordinator', {
      notes: ['Visit booked'],
      documentCategories: ['Floor plan'],
    });
    await createCases(client, [{ stage: 'Closed' }, { ownerId: null }]);

    const response = await client.get('/caseload');

    const detailResponse = await client.get(`/cases/${ownCase.id}`);
    expect(response.json()).toEqual({
      items: [detailResponse.json()],
      nextCursor: null,
    });
  });

  it('delivers 200 cases in at most five pages', async () => {
    const client = await server.signIn('officer');
    await createCases(client, Array(200).fill({}));

    const pages = await fetchPages(client, '/caseload');

    const ids = pages.flatMap(page => page.json().items.map(({ id }) => id));
    expect(new Set(ids).size).toBe(200);
    expect(pages.length).toBeLessThanOrEqual(5);
  });

  it('answers 304 without a body for each unchanged page', async () => {
    const client = await server.signIn('officer');
    await createCases(client, Array(60).fill({}));
    const [firstPage, secondPage] = await fetchPages(client, '/caseload');

    const responses = [
      await revalidatePage(client, firstPage),
      await revalidatePage(client, secondPage, {
        cursor: firstPage.json().nextCursor,
      }),
    ];

    expect(responses).toMatchObject(
      Array(2).fill({ statusCode: 304, body: '' }),
    );
  });

  it('keeps the ETag of a page when a case on another page changes', async () => {
    const client = await server.signIn('officer');
    await createCases(client, Array(60).fill({}));
    const [firstPage, secondPage] = await fetchPages(client, '/caseload');
    await server.control.changeCase(secondPage.json().items[0].id, {
      actorId: client.user.id,
      status: 'OnHold',
    });

    const response = await revalidatePage(client, firstPage);

    expect(response.statusCode).toBe(304);
  });

  it.each([
    { status: 'OnHold' },
    { note: 'Called the applicant' },
    { documentCategory: 'Floor plan' },
    { ownerId: null },
  ])('sends the page again after the change %j', async change => {
    const { client, ownCase } = await signInWithCase('officer');
    const initialResponse = await client.get('/caseload');
    await server.control.changeCase(ownCase.id, {
      actorId: client.user.id,
      ...change,
    });

    const response = await revalidatePage(client, initialResponse);

    expect(response.statusCode).toBe(200);
  });
});
