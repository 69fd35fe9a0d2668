import type { BatchPart, ChangeSetRequest } from '../odata/batch-parser.ts';
import {
  createMultipart,
  createResponsePart,
  type MimeEntity,
} from '../odata/batch-serializer.ts';
import {
  createErrorResponse,
  type ODataRequest,
  type ODataResponse,
} from '../odata/messages.ts';
import { Transaction } from '../store/transaction.ts';
import type { WebhookSender } from '../webhooks/webhook-sender.ts';
import type { RequestContext } from './access.ts';
import { executeRead } from './reads.ts';
import { executeWrite } from './writes.ts';

interface PartResult extends MimeEntity {
  statusCode: number;
}

function createPartResult(
  response: ODataResponse,
  contentId?: string,
): PartResult {
  return {
    statusCode: response.statusCode,
    ...createResponsePart(response, contentId),
  };
}

function executeQuery(
  context: RequestContext,
  request: ODataRequest,
): PartResult {
  try {
    return createPartResult(executeRead(context, request));
  } catch (error) {
    return createPartResult(createErrorResponse(error));
  }
}

/** Applies every request or none. On failure the result holds only the failing part. */
function executeChangeSet(
  context: RequestContext,
  requests: ChangeSetRequest[],
  webhooks: WebhookSender,
): PartResult {
  const transaction = new Transaction(context.store, context.userId);
  for (const request of requests) {
    try {
      executeWrite({ ...context, transaction }, request);
    } catch (error) {
      transaction.rollBack();
      return createPartResult(createErrorResponse(error), request.contentId);
    }
  }
  webhooks.sendWebhooks(transaction);
  const parts = requests.map(({ contentId }) =>
    createResponsePart({ statusCode: 204 }, contentId),
  );
  return { statusCode: 200, ...createMultipart('changesetresponse', parts) };
}

/** Runs `parts` in order up to the first failure, whose status becomes the outer status. */
export function executeBatch(
  context: RequestContext,
  parts: BatchPart[],
  webhooks: WebhookSender,
): ODataResponse {
  const results: PartResult[] = [];
  for (const part of parts) {
    const result = Array.isArray(part)
      ? executeChangeSet(context, part, webhooks)
      : executeQuery(context, part);
    results.push(result);
    if (result.statusCode !== 200) {
      break;
    }
  }
  return {
    statusCode: results.at(-1)?.statusCode ?? 200,
    ...createMultipart('batchresponse', results),
  };
}
