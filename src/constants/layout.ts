import type { ViewStyle } from 'react-native';

export const DESK_FROM_WIDTH = 1024;
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;

/** What scrolling content leaves free for the tab bar or the main button. */
export const FLOATING_CLEARANCE = 112;

export const MOTION_MS = 180;

/** Without the minimum, a browser lets one long word push its row off the screen. */
export const FILL = { flex: 1, minWidth: 0 } as const;
export const READABLE: ViewStyle = { width: '100%', maxWidth: 800, alignSelf: 'center' };
