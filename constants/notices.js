export const NOTICES = {
  save_failed: {
    title: 'Could not save',
    message:
      'Your changes are held in the app and are saved as soon as the phone allows. Free some storage and leave Deskreel open.',
  },
  history_unreadable: {
    title: 'Some history could not be read',
    message: 'Deskreel shows what it could read. The rest, and all your videos, stay on the phone.',
  },
  history_newer: {
    title: 'Saved by a newer Deskreel',
    message: 'Update the app to see all of your history. It has been left untouched.',
  },
  safety_copy: {
    title: 'Your history can be brought back',
    message: 'Some sessions are missing, and Deskreel has a safety copy of them on this phone.',
  },
  auto_ended: {
    title: 'Session ended at 12 hours',
    message: 'That is the longest a session can run. If you stopped earlier, change its end.',
  },
};
