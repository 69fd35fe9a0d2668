import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { Button } from './Button';

interface CopyButtonProps extends Omit<
  ComponentProps<typeof Button>,
  'onPress'
> {
  text: string;
}

export const CopyButton = ({
  text,
  label,
  ...buttonProps
}: CopyButtonProps): ReactElement => {
  const { t } = useTranslation();
  const { system } = useServices();
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === text;

  return (
    <Button
      {...buttonProps}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      label={isCopied ? t('common.copied') : label}
      onPress={() => {
        system.copyText(text);
        setCopiedText(text);
      }}
    />
  );
};
