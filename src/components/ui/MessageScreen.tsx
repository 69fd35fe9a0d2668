import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import type { IconMessageProps } from './IconMessage';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface MessageScreenProps extends IconMessageProps {
  /** Callouts and buttons. They sit at the bottom, and scroll with the message at large text sizes. */
  children: ReactNode;
}

export const MessageScreen = ({
  children,
  ...messageProps
}: MessageScreenProps): ReactElement => (
  <Screen>
    <ScrollBody>
      <EmptyState {...messageProps} />
      {children}
    </ScrollBody>
  </Screen>
);
