import { randomUUID } from 'node:crypto';
import type { UserSession } from '../../src/runtime/userSession';
import { queryKeys } from '../../src/sync/cache/queryKeys';
import { getUnsentFilePath } from '../../src/sync/files/filePaths';
import type { CaseDetail, StageRule } from '../../src/types/api';
import type { CaseView, Write } from '../../src/types/outbox';
import { listMissingCategories } from '../../src/utils/documentSlots';
import { createPdf } from '../support/fixtures';
import { readCachedCase, readCaseView } from '../support/phone/runtimeAccess';
import { pickState } from './invariants/timeline';
import { selectOption, type WritePlan } from './scenario';
import { ensureSession, type SimulatedUser, type Team } from './team';

/** One form in this many offers to close its case, so that most cases last the scenario. */
const CLOSURE_INTERVAL = 7;

interface Form {
  id: string;
  user: SimulatedUser;
  team: Team;
  target: CaseView<CaseDetail>;
  rule: StageRule;
  isPermanent: boolean;
}

/** Lists what the form offers. The text of a write is its id, so a copy is found even under another key. */
function listWrites(
  { id, user, team, target, rule, isPermanent }: Form,
  { kind, valueSelector }: WritePlan,
): Write[] {
  const canClose = !isPermanent && valueSelector % CLOSURE_INTERVAL === 0;
  const missingCategories = listMissingCategories(
    target,
    rule.blockingCategories,
  );
  switch (kind) {
    case 'note':
      return [{ kind, payload: { text: id } }];
    case 'stage':
      return (missingCategories.length > 0 ? [] : rule.nextStages)
        .filter(stage => canClose || stage !== 'Closed')
        .map(stage => ({ kind, payload: { stage, comment: id } }));
    case 'status':
      return rule.statusOptions
        .map(({ status, resultingStage }) => ({
          status,
          closesCase: resultingStage === 'Closed',
          comment: id,
        }))
        .filter(({ status }) => status !== target.status)
        .filter(({ closesCase }) => canClose || !closesCase)
        .map(payload => ({ kind, payload }));
    case 'assign':
      return (isPermanent ? [] : team.users)
        .filter(owner => owner.id !== target.ownerId)
        .map(owner => ({
          kind,
          payload: { ownerId: owner.id, ownerName: owner.displayName },
        }));
    case 'upload': {
      const payload = {
        category: missingCategories[0] ?? 'Site photo',
        fileName: `${id}.pdf`,
        mimeType: 'application/pdf',
        sizeBytes: 1_000 + valueSelector,
      };
      const localFilePath = getUnsentFilePath(user.id, { id, ...payload });
      return [{ kind, payload, localFilePath }];
    }
  }
}

function listForms(
  user: SimulatedUser,
  { queryClient }: UserSession,
  team: Team,
): Form[] {
  const rules = queryClient.getQueryData<StageRule[]>(queryKeys.stageRules);
  return team.cases
    .filter(({ initialCase }) => readCachedCase(user.phone, initialCase.id))
    .flatMap(({ initialCase, isPermanent }) => {
      const target = readCaseView(user.phone, initialCase.id);
      const rule = rules?.find(({ stage }) => stage === target.stage);
      return rule
        ? [{ id: randomUUID(), user, team, target, rule, isPermanent }]
        : [];
    });
}

function selectWrite(
  forms: Form[],
  plan: WritePlan,
): { form: Form; write: Write } | undefined {
  const options = forms
    .filter(({ rule }) => rule.allowedActions.includes(plan.kind))
    .flatMap(form => {
      const write = selectOption(listWrites(form, plan), plan.valueSelector);
      return write ? [{ form, write }] : [];
    });
  return selectOption(options, plan.caseSelector);
}

/** Saves one of the writes that the user's screens offer, and records what the user saw. */
export async function saveWrite(
  user: SimulatedUser,
  plan: WritePlan,
  team: Team,
): Promise<void> {
  const session = await ensureSession(user);
  const forms = listForms(user, session, team);
  const selection =
    selectWrite(forms, plan) ?? selectWrite(forms, { ...plan, kind: 'note' });
  if (!selection) {
    throw new Error(`The phone of ${user.login} has lost its cached caseload`);
  }
  const { write, form } = selection;
  const { id, target } = form;

  // The phone keeps sending during this request, as it does while a form is open.
  const { timeline } = await team.crm.getCase(target.id);
  if (write.kind === 'upload') {
    const { files } = user.phone;
    await files.importFile(
      files.writeTemporaryFile(createPdf(write.payload).buffer, '.pdf'),
      write.localFilePath,
    );
  }
  if (session.signal.aborted) {
    return saveWrite(user, plan, team);
  }
  await session.outbox.enqueueWrites([{ ...write, id, target }]);

  team.writesById.set(id, {
    ...write,
    id,
    userId: user.id,
    caseId: target.id,
    seenState: pickState(target),
    seenItemIds: target.unsentItems?.map(item => item.id) ?? [],
    entryCountAtSave: timeline.length,
  });
}
