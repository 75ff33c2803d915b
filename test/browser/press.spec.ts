import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { generateWeek } from '@/dev/press/weeks';
import { openProofer } from '@/dev/proof/proofer';
import { DESIGN_IDS } from '@/types/issues';

/** Runs in the browser. The unit tests prove that no two boxes overlap, so inside its box is safe. */
const strayLines = async (index) => {
  const lines = (await window.stage.draw(index)).marks.filter(({ kind }) => kind === 'line');
  const sheet = document.querySelector('[data-testid=page]');
  const nodes = sheet.querySelectorAll('div[dir]');
  const { x: left, y: top } = sheet.getBoundingClientRect();
  return lines.flatMap(({ text, x, width, baseline, size }, place) => {
    nodes[place].style.transform = 'none';
    const range = new Range();
    range.selectNodeContents(nodes[place]);
    const drawn = range.getBoundingClientRect();
    // An empty inline block stands on the baseline of the last line, wherever that is.
    const probe = nodes[place].appendChild(document.createElement('span'));
    probe.style.display = 'inline-block';
    const over = Math.max(x - (drawn.left - left), drawn.right - left - x - width);
    const off = probe.getBoundingClientRect().y - top - baseline;
    return over > 1 + size * 0.05 || Math.abs(off) > 2 ? [{ text, over, off }] : [];
  });
};

// In turn, so that the second finds the first one's bundle in Metro's cache.
test.describe.configure({ mode: 'default' });

test('a browser draws every line inside the box that the press gave it', async () => {
  test.slow();
  const proofer = await openProofer();
  const strays = [];
  for (let seed = 0; seed < 48; seed++) {
    const options = { design: DESIGN_IDS[seed % 6], largePrint: seed % 18 >= 12 };
    const week = generateWeek(seed, { count: 1 + ((seed * 5) % 11), kind: 'awkward' });
    const pages = await proofer.set(week, options, 1080);
    for (let index = 0; index < pages; index++) {
      const found = await proofer.page.evaluate(strayLines, index);
      strays.push(...found.map((line) => JSON.stringify({ seed, ...options, ...line })));
    }
  }
  await proofer.close();
  expect(strays).toEqual([]);
});

test('a proof writes each page at the width asked for, or names what is wrong', async ({}, info) => {
  const file = info.outputPath('week.json');
  const out = info.outputPath('pages');
  const post = { type: 'status', author: 'Maya', body: 'Cake!', createdAt: '2027-01-05T10:00:00Z' };
  const prove = async (photoFile) => {
    const photo = { file: path.relative(info.outputDir, photoFile), width: 1200, height: 900 };
    const posts = Array.from({ length: 8 }, (_, id) => ({ ...post, id: `p${id}`, photo }));
    const week = { paperName: 'The Post', timeZone: 'UTC', weekStart: '2027-01-04', posts };
    await writeFile(file, JSON.stringify(week));
    const args = [file, '--design', 'board', '--out', out, '--width', '2160'];
    return spawnSync('npm', ['run', 'proof', '--', ...args], { encoding: 'utf8' });
  };

  expect((await prove('nowhere.jpg')).stderr).toContain('The photo of post p0 is missing');
  expect((await prove('assets/samples/cake.webp')).status).toBe(0);
  expect(await readdir(out)).toEqual(['page-1.png', 'page-2.png']);
  const { width, height } = await sharp(path.join(out, 'page-2.png')).metadata();
  expect([width, height]).toEqual([2160, 3056]);
});
