import type { SeedCase, SeedData } from '../../seed/types.ts';
import { addBuiltInRows, addTeam, addUser } from './directory.ts';
import {
  encodeCase,
  encodeDocument,
  encodeEntry,
  encodeStageRule,
} from './row-encoders.ts';
import { Store } from './store.ts';

export function loadChildren(store: Store, seedCase: SeedCase): void {
  for (const entry of seedCase.timeline) {
    store.putChild('entries', encodeEntry(seedCase.id, entry));
  }
  for (const document of seedCase.documents) {
    store.putChild('documents', encodeDocument(seedCase.id, document));
  }
}

export function createSeededStore(seed: SeedData): Store {
  const store = new Store();
  addBuiltInRows(store);
  for (const team of seed.teams) {
    addTeam(store, team);
  }
  for (const user of seed.users) {
    addUser(store, user);
  }
  for (const rule of seed.stageRules) {
    store.putRow('stageRules', encodeStageRule(rule));
  }
  for (const seedCase of seed.cases) {
    store.putCase(encodeCase(seedCase));
    loadChildren(store, seedCase);
  }
  return store;
}
