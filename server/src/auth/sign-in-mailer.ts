import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { createTransport, type Transporter } from 'nodemailer';
import type { Language } from '../common/localized-text.js';
import type { ServerConfig } from '../config/server-config.js';

const SMTP_TIMEOUT_MS = 8000;

interface SignInMail {
  subject: string;
  text: string;
}

const MAIL_TEMPLATES: Record<Language, (code: string, lifetimeMin: number) => SignInMail> = {
  en: (code, lifetimeMin) => ({
    subject: `${code} is your Kasauti sign-in code`,
    text: `Your Kasauti sign-in code is ${code}.\n\nIt works once, for ${lifetimeMin} minutes. Do not share it with anyone.\nIf you did not ask for it, you can ignore this mail.\n`,
  }),
  hi: (code, lifetimeMin) => ({
    subject: `${code} आपका कसौटी साइन-इन कोड है`,
    text: `आपका कसौटी साइन-इन कोड ${code} है।\n\nयह ${lifetimeMin} मिनट तक, केवल एक बार काम करेगा। इसे किसी को न बताएँ।\nअगर आपने यह कोड नहीं माँगा है, तो इस मेल पर ध्यान न दें।\n`,
  }),
};

@Injectable()
export class SignInMailer {
  private readonly transporter: Transporter;

  constructor(config: ConfigService<ServerConfig, true>) {
    this.transporter = createTransport(
      {
        url: config.get<string>('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.get<string>('MAIL_FROM') },
    );
  }

  async sendCode(
    email: string,
    language: Language,
    code: string,
    lifetimeMin: number,
  ): Promise<void> {
    await this.transporter.sendMail({ to: email, ...MAIL_TEMPLATES[language](code, lifetimeMin) });
  }
}
