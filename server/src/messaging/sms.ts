import type { MailSender } from './mail';

interface SmsMessage {
  /** In E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms: (message: SmsMessage) => Promise<void>;
}

/** Sends each text as mail to `<digits>@<gatewayDomain>`. */
export function createGatewaySmsSender(mail: MailSender, gatewayDomain: string): SmsSender {
  return {
    sendSms: ({ to, text }) =>
      mail.sendMail({ to: `${to.replace('+', '')}@${gatewayDomain}`, subject: 'Dinkbook', text }),
  };
}
