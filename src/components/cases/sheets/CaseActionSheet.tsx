import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { CaseAction } from '../../../utils/caseActions';
import { AssignSheet } from '../../team/AssignSheet';
import { useRunAfterSheet } from '../../ui';
import { ChangeStageSheet } from './ChangeStageSheet';
import { ChangeStatusSheet } from './ChangeStatusSheet';
import { RecordDecisionSheet } from './RecordDecisionSheet';
import type { CaseSheetProps } from './stateChange';

export interface ActionRequest extends Pick<CaseSheetProps, 'target' | 'rule'> {
  action: Exclude<CaseAction, 'note' | 'upload'>;
}

interface CaseActionSheetProps extends ActionRequest, CaseSheetProps {
  /** Changes with every opening, which resets the form. */
  formKey: number;
}

export const CaseActionSheet = ({
  action,
  formKey,
  ...sheetProps
}: CaseActionSheetProps): ReactElement => {
  const navigation = useNavigation();
  const runAfterSheet = useRunAfterSheet();
  // Holds the stage comment while the user uploads a missing document.
  const [stageComment, setStageComment] = useState('');
  const { target, isVisible, onClose } = sheetProps;

  const closeStageSheet = (): void => {
    setStageComment('');
    onClose();
  };

  const openUpload = (category: string, comment: string): void => {
    setStageComment(comment);
    onClose();
    runAfterSheet(() =>
      navigation.navigate('Upload', { caseId: target.id, category }),
    );
  };

  switch (action) {
    case 'stage':
      return (
        <ChangeStageSheet
          key={formKey}
          {...sheetProps}
          defaultComment={stageComment}
          onClose={closeStageSheet}
          onUpload={openUpload}
        />
      );
    case 'status':
      return <ChangeStatusSheet key={formKey} {...sheetProps} />;
    case 'assign':
      return (
        <AssignSheet
          key={formKey}
          cases={[target]}
          isVisible={isVisible}
          onClose={onClose}
        />
      );
    case 'decision':
      return <RecordDecisionSheet key={formKey} {...sheetProps} />;
  }
};
