import { expect, test } from './support/fixtures';
import { auditScreen } from './support/screenAudit';

const CASES = [
  ['a control without a name', '<div role="button" style="height: 48px"></div>', /has no name/],
  ['a small control', '<div tabindex="0" style="width: 48px; height: 20px">Go</div>', /is 48 x 20/],
  ['text that overflows', '<div dir="auto" style="width: 2000px">Long</div>', /spans 8 to 2008/],
  [
    'faint text',
    '<div dir="auto" style="color: #999; background: #fff">Hi</div>',
    /contrast of 2.85/,
  ],
] as const;

for (const [description, html, expectedFinding] of CASES) {
  test(`screen audit: reports ${description}`, async ({ page }) => {
    await page.setContent(html);

    expect(await auditScreen(page)).toEqual([expect.stringMatching(expectedFinding)]);
  });
}
