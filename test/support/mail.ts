import {sentMail} from '../../dev/accounts/mailbox';

export const mailTo = async (email: string) =>
  (await sentMail()).filter(mail => mail.email === email);
