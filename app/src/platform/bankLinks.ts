import { Linking } from 'react-native';

const WEB = /^(https?|about|data|blob):/i;

/** A page must not reach the phone's own files, nor steer this app. */
const FORBIDDEN = /^(file|content|javascript|electricitybill):/i;

export function isWebAddress(url: string): boolean {
  return WEB.test(url);
}

/** `Linking` cannot open Android's `intent:` links, so they are taken apart: the app, then its stand-bys. */
function addressesOf(url: string): string[] {
  const [, target, fields = ''] = /^intent:(.*)#Intent;(.*)$/i.exec(url) ?? [];
  if (target === undefined) return [url];
  const field = (name: string): string | undefined =>
    fields
      .split(';')
      .find(each => each.startsWith(`${name}=`))
      ?.slice(name.length + 1);
  const scheme = field('scheme');
  const fallback = field('S.browser_fallback_url');
  const store = field('package');
  return [
    scheme ? `${scheme}:${target}` : target,
    ...(fallback ? [decodeURIComponent(fallback)] : []),
    ...(store ? [`market://details?id=${store}`] : []),
  ];
}

/** Hands a bank app's link to the system. Rejects if nothing on the phone takes it. */
export async function openBankApp(url: string): Promise<void> {
  for (const address of addressesOf(url)) {
    if (FORBIDDEN.test(address)) continue;
    try {
      // `canOpenURL` would need every bank's scheme declared in the manifests.
      return await Linking.openURL(address);
    } catch {
      continue;
    }
  }
  throw new Error('No app takes this link');
}
