/**
 * The largest system text scale for controls that share a screen with the
 * wall. Text that scrolls has no limit.
 */
export const MAX_CONTROL_FONT_SCALE = 1.4
