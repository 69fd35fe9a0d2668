import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from './SectionHeader';

interface SectionProps extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export const Section = ({
  children,
  ...headerProps
}: SectionProps): ReactElement => (
  <View>
    <SectionHeader {...headerProps} />
    {children}
  </View>
);
