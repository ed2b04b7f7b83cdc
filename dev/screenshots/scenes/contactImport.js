import { Buffer } from 'node:buffer';
import { pickFiles, pressButton, selectTab, waitForText } from '../../pageActions';

const CSV_LINES = [
  'First Name,Last Name,Organization,Position,Cell,E-mail 1,Created,Booth',
  'Noor,Haddad,Cedarline Foods,Senior Buyer,+44 7700 900265,noor@cedarline.example,03/04/2026,"Hall 4, stand C12"',
  'Felix,Arndt,Alpenwerk AG,Engineer,ask Noor,felix@alpenwerk.example,,',
  'Ines,Carvalho,Lumen Optics,Owner,,,,',
  'Dana,Reyes,Northwind Ltd,Head of Product,,,,',
  ',,,Buyer,,,,',
  'Greta,Sandoval,Harrow,Sons,Partner,,,,Hall 2',
];

const pickText = (page, buttonName, text) =>
  pickFiles(page, buttonName, {
    name: 'contacts.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });

export const SCENES = [
  {
    name: 'import-contacts',
    query: 'sample',
    runSteps: async (page, saveScreenshot) => {
      await selectTab(page, 'Settings');
      await pickText(page, /^Import contacts/, 'Name,Email');
      await waitForText(page, 'This file can’t be imported');
      await saveScreenshot('refused');
      await pickText(page, 'Choose another file', CSV_LINES.join('\n'));
      await waitForText(page, 'Match columns');
      await saveScreenshot('ambiguous-date');
      await pressButton(page, '3 Apr 2026');
      await saveScreenshot('columns');
      await pressButton(page, 'Continue');
      await waitForText(page, 'Tag them');
      await saveScreenshot('preview');
      await pressButton(page, /^Import \d/);
      await waitForText(page, /^Imported \d/);
      await saveScreenshot('done');
      await pressButton(page, 'Undo');
      await saveScreenshot('undo');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Add');
      await saveScreenshot('new-contact');
    },
  },
];
