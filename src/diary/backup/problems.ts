import { Refusal } from '@/domain/refusal';

const MESSAGES = {
  notABackup: 'This file is not a backup from this app. A backup’s name ends in .diarybackup.',
  cut: 'This backup is incomplete: the end of the file is missing. Copy or download it again.',
  altered: 'This backup has been altered or damaged since it was made. Try another copy.',
  newer: 'This backup was made by a newer version of the app. Update the app, then try again.',
  wrongRecoveryCode: 'That is not the recovery code for this backup.',
  wrongPassphrase: 'That is not the passphrase for this backup.',
  unusable: 'This backup opens, but it holds entries that the app cannot read.',
  unreadable: 'This file could not be read. Copy it to this device, then choose it again.',
};

export type BackupProblem = keyof typeof MESSAGES;

export class BackupRefusal extends Refusal {
  constructor(readonly problem: BackupProblem) {
    super(MESSAGES[problem]);
  }
}
