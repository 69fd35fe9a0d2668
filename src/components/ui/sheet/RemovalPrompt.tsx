import type { ReactElement } from 'react';
import { Button } from '../Button';
import { IconMessage } from '../IconMessage';
import { SheetBody } from './SheetBody';

export interface RemovalText {
  title: string;
  message: string;
  keepLabel: string;
  removeLabel: string;
}

interface RemovalPromptProps extends RemovalText {
  onKeep(): void;
  onRemove(): void;
}

export const RemovalPrompt = ({
  title,
  message,
  keepLabel,
  removeLabel,
  onKeep,
  onRemove,
}: RemovalPromptProps): ReactElement => (
  <SheetBody
    footer={
      <>
        <Button label={keepLabel} onPress={onKeep} />
        <Button variant="danger" label={removeLabel} onPress={onRemove} />
      </>
    }
  >
    <IconMessage
      icon="trash-outline"
      tone="danger"
      title={title}
      message={message}
    />
  </SheetBody>
);
