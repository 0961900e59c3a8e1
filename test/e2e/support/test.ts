import { test as base, expect, type BrowserContext } from '@playwright/test';

export { expect };

declare global {
  interface Window {
    reportPolicyViolation(text: string): void;
  }
}

async function watch(context: BrowserContext, appUrl: string): Promise<string[]> {
  const faults: string[] = [];
  const isOutside = (url: URL) =>
    /^(http|ws)s?:$/.test(url.protocol) && url.origin !== new URL(appUrl).origin;

  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  await context.route(isOutside, (route) => {
    faults.push(`Request beyond the app's address: ${route.request().url()}`);
    return route.abort();
  });
  await context.exposeFunction('reportPolicyViolation', (text: string) =>
    faults.push(`Content security policy violation: ${text}`),
  );
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) =>
      window.reportPolicyViolation(
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}`,
      ),
    );
  });
  return faults;
}

/**
 * Playwright's `test`, failing on any page error, content security policy violation or request
 * beyond the app's own address. A test that causes one on purpose takes it out of `faults`.
 */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, provide) => {
      const faults = await watch(context, String(baseURL));
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
