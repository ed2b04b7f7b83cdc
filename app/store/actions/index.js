import { addCapture, deleteCaptures, replaceCaptureEvent, updateCapture } from './captures';
import {
  createContact,
  createContacts,
  deleteContacts,
  updateContact,
  updateContacts,
} from './contacts';
import { saveProfile } from './profile';
import {
  createResume,
  deleteResume,
  deleteResumeEntry,
  moveResumeEntry,
  saveResumeEntry,
  setHighlightsHidden,
  setResumePhoto,
  updateResume,
} from './resumes';
import { updateSettings } from './settings';
import { deleteTag, saveTag } from './tags';

/** The store calls each action with a new transaction, followed by the caller's arguments. */
export const RECORD_ACTIONS = {
  createContact,
  createContacts,
  updateContact,
  updateContacts,
  deleteContacts,
  saveTag,
  deleteTag,
  saveProfile,
  createResume,
  updateResume,
  deleteResume,
  saveResumeEntry,
  deleteResumeEntry,
  moveResumeEntry,
  setHighlightsHidden,
  setResumePhoto,
  addCapture,
  updateCapture,
  deleteCaptures,
  replaceCaptureEvent,
  updateSettings,
};
