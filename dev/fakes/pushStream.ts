import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { Connectivity } from '../../src/services/device';
import type { PushMessage } from '../../src/types/api';
import type { PushSource } from './push';

const RECONNECT_DELAY_MS = 1000;

interface PushStream extends PushSource {
  isConnected(): boolean;
}

async function readEvents(
  body: ReadableStream<Uint8Array>,
  onEvent: (event: EventSourceMessage) => void,
): Promise<void> {
  const parser = createParser({ onEvent });
  const decoder = new TextDecoder();
  const reader = body.getReader();
  for (
    let chunk = await reader.read();
    !chunk.done;
    chunk = await reader.read()
  ) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Holds `GET /push/stream` open while online, as the Android service does. */
export function createPushStream(
  serverUrl: string,
  connectivity: Connectivity,
): PushStream {
  let isConnected = false;

  return {
    isConnected: () => isConnected,
    subscribe(pushToken, listener) {
      const headers: Record<string, string> = {
        Accept: 'text/event-stream',
        'X-Push-Token': pushToken,
      };
      let connection: AbortController | undefined;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function handleEvent({ id, event, data }: EventSourceMessage): void {
        if (id) {
          headers['Last-Event-ID'] = id;
        }
        if (event === 'notice') {
          listener(JSON.parse(data) as PushMessage);
        }
      }

      async function openConnection(): Promise<void> {
        connection = new AbortController();
        const { signal } = connection;
        try {
          const response = await fetch(`${serverUrl}/push/stream`, {
            headers,
            signal,
          });
          if (response.ok && response.body) {
            isConnected = true;
            await readEvents(response.body, handleEvent);
          }
        } catch {
          // A network error is handled like the end of the stream.
        }
        if (!signal.aborted) {
          isConnected = false;
          reconnectTimer = setTimeout(openConnection, RECONNECT_DELAY_MS);
        }
      }

      function closeConnection(): void {
        isConnected = false;
        clearTimeout(reconnectTimer);
        connection?.abort();
      }

      const unsubscribe = connectivity.onChange(isOnline =>
        isOnline ? openConnection() : closeConnection(),
      );
      return () => {
        unsubscribe();
        closeConnection();
      };
    },
  };
}
