import { runCli } from '../../support/runCli';
import { setUpTemporaryDirectory } from '../../support/setUpTemporaryDirectory';

const { writeFile } = setUpTemporaryDirectory();

test('prints a backup with a resume for each file, and notices on standard error', () => {
  const jsonPath = writeFile('a.json', '{"basics":{"name":"Ines Carvalho","image":"a.png"}}');
  const { stdout, stderr } = runCli(
    'import',
    jsonPath,
    writeFile('b.txt', 'Tom Vey\ntom@example.com'),
  );
  const names = JSON.parse(stdout).resumes.map(({ personal }) => personal.name);
  expect({ names: names.sort(), stderr }).toEqual({
    names: ['Ines Carvalho', 'Tom Vey'],
    stderr: `${jsonPath}: Personal info: photo\n`,
  });
});

test('fails with the name of a file that cannot be imported', () => {
  expect(runCli('import', writeFile('resume.pdf', '%PDF-1.7'))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('resume.pdf: Open the PDF'),
  });
});
