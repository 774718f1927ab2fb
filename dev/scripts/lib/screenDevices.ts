import type { Project } from '@playwright/test';

const DEVICES = [
  { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
  { name: 'small', use: { viewport: { width: 320, height: 568 } } },
  { name: 'tablet', use: { viewport: { width: 820, height: 1180 } } },
  { name: 'desktop', use: { viewport: { width: 1280, height: 800 }, isMobile: false } },
  { name: 'large-text', use: { viewport: { width: 390, height: 844 } } },
];

/** The devices that the DEVICES variable names: a comma-separated list, or "all". */
export function getScreenDevices(): Project[] {
  const names = (process.env.DEVICES ?? 'phone').split(',');
  if (names.includes('all')) return DEVICES;
  return names.map((name) => {
    const device = DEVICES.find((candidate) => candidate.name === name);
    if (!device) throw new Error(`DEVICES names an unknown device "${name}"`);
    return device;
  });
}
