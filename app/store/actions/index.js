import * as applicationActions from './applications';
import {
  addCapture,
  addCutouts,
  deleteCaptures,
  replaceCaptureEvent,
  splitCapture,
  updateCapture,
} from './captures';
import {
  createContact,
  deleteContacts,
  mergeContacts,
  updateContact,
  updateContacts,
} from './contacts';
import { saveEmailTemplate } from './emailTemplate';
import { importContacts, undoContactImport } from './contactImport';
import { createProfile, deleteProfile, saveProfile } from './profile';
import * as resumeActions from './resumes';
import { updateSettings } from './settings';
import { deleteTag, saveTag } from './tags';

/** The store calls each action with a new transaction, followed by the caller's arguments. */
export const RECORD_ACTIONS = {
  createContact,
  updateContact,
  updateContacts,
  deleteContacts,
  mergeContacts,
  importContacts,
  undoContactImport,
  saveTag,
  deleteTag,
  createProfile,
  saveProfile,
  deleteProfile,
  ...resumeActions,
  ...applicationActions,
  addCapture,
  addCutouts,
  splitCapture,
  updateCapture,
  deleteCaptures,
  replaceCaptureEvent,
  saveEmailTemplate,
  updateSettings,
};
