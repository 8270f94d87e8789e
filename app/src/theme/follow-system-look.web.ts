import { useSystemLook } from './system-look';

const QUERIES = {
  wantsContrast: '(prefers-contrast: more)',
  reduceMotion: '(prefers-reduced-motion: reduce)',
};

export async function followSystemLook(): Promise<void> {
  for (const [flag, query] of Object.entries(QUERIES)) {
    const media = matchMedia(query);
    const keep = () => useSystemLook.setState({ [flag]: media.matches });
    media.addEventListener('change', keep);
    keep();
  }
}
