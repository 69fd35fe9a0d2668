import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';

interface SectionProps {
  icon: IconName;
  title: string;
  /** The outcome of the section's last action. */
  result?: string;
  children: ReactNode;
}

export const Section = ({
  icon,
  title,
  result,
  children,
}: SectionProps): ReactElement => (
  <section aria-label={title}>
    <h2>
      <Icon name={icon} />
      {title}
    </h2>
    {children}
    {result && <output>{result}</output>}
  </section>
);
