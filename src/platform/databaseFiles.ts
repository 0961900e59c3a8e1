export const DATABASE_FILE = 'diary.db';

export const DATABASE_FILES = ['', '-journal', '-wal', '-shm'].map((end) => DATABASE_FILE + end);
