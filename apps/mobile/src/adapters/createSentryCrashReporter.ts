import {
  captureException,
  close,
  createReactNativeRewriteFrames,
  init,
  reactNativeErrorHandlersIntegration,
  type ErrorEvent,
  type Exception,
  type ReactNativeOptions,
} from "@sentry/react-native";
import Constants from "expo-constants";
import type { CrashReporter } from "@/services/deviceServices";

/** Reports nothing in a build without a DSN. `transport` replaces the SDK's HTTP transport. */
export function createSentryCrashReporter(transport?: ReactNativeOptions["transport"]): CrashReporter {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  let isStarted = false;

  return {
    start() {
      if (!dsn) return;
      isStarted = true;
      init({
        dsn,
        transport,
        release: Constants.expoConfig?.version,
        // A native crash report would bypass beforeSend.
        enableNative: false,
        enableNativeNagger: false,
        enableAutoSessionTracking: false,
        sendClientReports: false,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        defaultIntegrations: false,
        // Hermes tracks unhandled rejections itself, so the global Promise needs no replacement.
        integrations: [
          reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
          createReactNativeRewriteFrames(),
        ],
        // close() disables the SDK only after an asynchronous flush.
        beforeSend: (event) => (isStarted ? redactEvent(event) : null),
      });
    },
    stop() {
      isStarted = false;
      void close();
    },
    captureError(error) {
      if (isStarted) captureException(error);
    },
  };
}

/** An allow-list, because any message, tag or context can hold a name or an e-mail address. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, exception } = event;
  const values = exception?.values?.map(redactException);
  return { type, event_id, timestamp, level, platform, release, exception: { values } };
}

function redactException({ type, value: message = "", stacktrace }: Exception): Exception {
  /** The stack parser can mistake a line of the message for a frame. */
  function omitIfInMessage(text = ""): string | undefined {
    return message.includes(text.replace("app:///", "")) ? undefined : text;
  }

  const frames = stacktrace?.frames?.map((frame) => ({
    filename: omitIfInMessage(frame.filename),
    function: omitIfInMessage(frame.function),
    lineno: frame.lineno,
    colno: frame.colno,
  }));
  return { type, stacktrace: { frames } };
}
