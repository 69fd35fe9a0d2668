import type { Tone } from '../../../theme';
import type { StageRule } from '../../../types/api';
import type { CaseDetailView, Write } from '../../../types/outbox';
import type { IconName } from '../../ui';

export interface CaseSheetProps {
  /** The case as it was when the sheet opened, so that a later change by a colleague is a conflict. */
  target: CaseDetailView;
  rule: StageRule;
  isVisible: boolean;
  onClose(): void;
}

export interface ChangeOption {
  value: string;
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  submitLabel: string;
  /** Present if the change closes the case. */
  confirmation?: { title: string; label: string };
  createWrite(comment: string | undefined): Write;
}
