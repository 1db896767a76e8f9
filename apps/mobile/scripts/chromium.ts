import which from 'which';

/** The Chromium on PATH, unless CHROMIUM names another. */
export const chromiumPath: string = which.sync(process.env.CHROMIUM ?? 'chromium');
