import type { Role } from '../auth/models.ts';
import type { CaseStatus, Stage, WriteKind } from '../cases/models.ts';

/*
 * Every CRM name and value that the server depends on. A member of `lookups` is
 * read as `_<name>_value`, set as `<name>@odata.bind` and expanded as `<name>`.
 * A member of `collections` is a collection-valued navigation property.
 */

export const CASE_TABLE = {
  logicalName: 'plc_case',
  entitySet: 'plc_cases',
  columns: {
    id: 'plc_caseid',
    reference: 'plc_reference',
    title: 'plc_title',
    applicantName: 'plc_applicantname',
    licenceType: 'plc_licencetype',
    premisesAddress: 'plc_premisesaddress',
    stage: 'plc_stage',
    status: 'plc_status',
    submittedAt: 'plc_submittedon',
    dueAt: 'plc_dueon',
    closedAt: 'plc_closedon',
    modifiedOn: 'modifiedon',
    createdAt: 'createdon',
    lastEntryId: 'plc_lastentryid',
  },
  lookups: {
    team: 'plc_team',
    owner: 'ownerid',
    owningUser: 'owninguser',
    actor: 'modifiedby',
  },
  collections: {
    entries: 'plc_case_timelineentries',
    documents: 'plc_case_documents',
  },
} as const;

export const ENTRY_TABLE = {
  logicalName: 'plc_timelineentry',
  entitySet: 'plc_timelineentries',
  columns: {
    id: 'plc_timelineentryid',
    sequence: 'plc_sequence',
    kind: 'plc_kind',
    text: 'plc_text',
    oldValue: 'plc_oldvalue',
    newValue: 'plc_newvalue',
    previousOwnerId: 'plc_previousownerid',
    ownerId: 'plc_newownerid',
    capturedAt: 'plc_capturedon',
    createdAt: 'createdon',
  },
  lookups: { case: 'plc_case', actor: 'createdby' },
} as const;

export const DOCUMENT_TABLE = {
  logicalName: 'plc_document',
  entitySet: 'plc_documents',
  columns: {
    id: 'plc_documentid',
    sequence: 'plc_sequence',
    fileName: 'plc_filename',
    mimeType: 'plc_mimetype',
    sizeBytes: 'plc_sizebytes',
    category: 'plc_category',
    sha256: 'plc_sha256',
    createdAt: 'createdon',
  },
  lookups: { case: 'plc_case', actor: 'createdby' },
} as const;

/**
 * Columns of both entries and documents, which the CRM copies from the case as
 * it creates the row. A webhook has no token with which to read the case.
 */
export const CASE_SNAPSHOT_COLUMNS = {
  reference: 'plc_casereference',
  title: 'plc_casetitle',
  /** A lookup to the owning user; empty while the case is unassigned. */
  owner: 'plc_caseowner',
} as const;

export const STAGE_RULE_TABLE = {
  logicalName: 'plc_stagerule',
  entitySet: 'plc_stagerules',
  columns: {
    id: 'plc_stageruleid',
    stage: 'plc_stage',
    nextStages: 'plc_nextstages',
    uploadsAllowed: 'plc_uploadsallowed',
    requiredCategories: 'plc_requiredcategories',
    optionalCategories: 'plc_optionalcategories',
    rolesAllowed: 'plc_rolesallowed',
  },
} as const;

export const USER_TABLE = {
  logicalName: 'systemuser',
  entitySet: 'systemusers',
  columns: {
    id: 'systemuserid',
    displayName: 'fullname',
    email: 'internalemailaddress',
    isDisabled: 'isdisabled',
  },
  collections: {
    roles: 'systemuserroles_association',
    teams: 'teammembership_association',
  },
} as const;

export const TEAM_TABLE = {
  logicalName: 'team',
  entitySet: 'teams',
  columns: {
    id: 'teamid',
    name: 'name',
    isDefault: 'isdefault',
    type: 'teamtype',
  },
  collections: { members: 'teammembership_association' },
} as const;

export const ROLE_TABLE = {
  logicalName: 'role',
  entitySet: 'roles',
  columns: { id: 'roleid', name: 'name' },
  collections: { teams: 'teamroles_association' },
} as const;

export const STAGE_CHOICES: Record<Stage, number> = {
  Intake: 100000000,
  Review: 100000001,
  Inspection: 100000002,
  Decision: 100000003,
  Closed: 100000004,
};

export const STATUS_CHOICES: Record<CaseStatus, number> = {
  Open: 100000000,
  OnHold: 100000001,
  AwaitingApplicant: 100000002,
  Approved: 100000003,
  Rejected: 100000004,
  Withdrawn: 100000005,
};

export const ENTRY_KIND_CHOICES: Record<WriteKind, number> = {
  stage: 100000000,
  status: 100000001,
  assign: 100000002,
  note: 100000003,
  upload: 100000004,
};

export const ROLE_CHOICES: Record<Role, number> = {
  officer: 100000000,
  coordinator: 100000001,
  manager: 100000002,
};

export const TEAM_TYPE_CHOICES = { owner: 0, access: 1 } as const;

export const SECURITY_ROLE_NAMES: Record<Role, string> = {
  officer: 'Licensing Officer',
  coordinator: 'Licensing Coordinator',
  manager: 'Licensing Manager',
};

export const WEBHOOK_IMAGE_ALIASES = {
  pre: 'PreImage',
  post: 'PostImage',
} as const;
