import { makeFetchTransport } from '@sentry/browser';
import {
  type Envelope,
  type ErrorEvent,
  type Integration,
  makeOfflineTransport,
  type OfflineStore,
} from '@sentry/core';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import type { CrashQueue } from '@/ports/crashReports';
import { name, version } from '../../package.json';

export type Reporter = (error: unknown) => void;

const ERROR_TYPE = /^(?:\w{0,40}(?:Error|Exception)|Refusal)$/;
const SCRIPT_NAME = /[\w.-]{1,100}\.(?:js|bundle|jsbundle)$/;
const FUNCTION_NAME = /^[\w$.]{1,60}$/;

/** A stack trace starts with the error's message, and a line of that can pass for a frame. */
const scriptFramesOnly: Integration = {
  name: 'ScriptFramesOnly',
  processEvent(event) {
    for (const { stacktrace, value: message = '' } of event.exception?.values ?? []) {
      if (!stacktrace) continue;
      stacktrace.frames = stacktrace.frames?.flatMap((frame) => {
        const filename = SCRIPT_NAME.exec(frame.filename ?? '')?.[0];
        return filename && !message.includes(filename) ? { ...frame, filename } : [];
      });
    }
    return event;
  },
};

/** A new event from named fields alone, so that nothing the SDK gathers can slip through. */
const allowListed = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: 'javascript',
  release: `${name}@${version}`,
  dist: Platform.OS,
  exception: {
    values: event.exception?.values?.map(({ type = '', stacktrace }) => ({
      type: ERROR_TYPE.test(type) ? type : 'Error',
      stacktrace: {
        frames: stacktrace?.frames?.map((frame) => ({
          filename: frame.filename,
          function: FUNCTION_NAME.exec(frame.function ?? '')?.[0],
          lineno: frame.lineno,
          colno: frame.colno,
        })),
      },
    })),
  },
});

function storeOn(queue: CrashQueue, consent: AbortSignal): OfflineStore {
  /** Gives the report that was first in line. A queue that cannot be written drops the report. */
  async function update(change: (waiting: Envelope[]) => Envelope[]) {
    return consent.aborted ? undefined : (await queue(change).catch(() => []))[0];
  }
  return {
    push: async (report) => void (await update((waiting) => [...waiting, report])),
    unshift: async (report) => void (await update((waiting) => [report, ...waiting])),
    shift: () => update((waiting) => waiting.slice(1)),
  };
}

export function startSentry(
  dsn: string,
  queue: CrashQueue,
  consent: AbortSignal,
): Reporter | undefined {
  if (consent.aborted) return undefined;
  Sentry.init({
    dsn,
    // The native SDK would send its own events, past the allow-list.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({ onerror: false, patchGlobalPromise: false }),
      scriptFramesOnly,
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: allowListed,
    transport: (options) =>
      makeOfflineTransport(makeFetchTransport)({
        ...options,
        fetchOptions: { referrerPolicy: 'no-referrer', credentials: 'omit' },
        createStore: () => storeOn(queue, consent),
        shouldSend: () => !consent.aborted,
        flushAtStartup: true,
      }),
  });
  consent.addEventListener('abort', () => void Sentry.close());
  return (error) => {
    if (!consent.aborted) Sentry.captureException(error);
  };
}
