import type { ReactElement } from 'react';
import type { SystemSheetContent } from '../services/device';

export const SystemSheet = ({
  title,
  url,
  isImage,
  closeLabel,
  onClose,
}: SystemSheetContent): ReactElement => (
  <div className="system-sheet" role="dialog" aria-label={title}>
    <header>
      <button onClick={onClose}>{closeLabel}</button>
      <strong>{title}</strong>
    </header>
    {isImage ? (
      <img src={url} alt={title} />
    ) : (
      <iframe src={url} title={title} />
    )}
  </div>
);
