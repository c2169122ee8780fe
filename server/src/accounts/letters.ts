import type { Language } from '@electricity-bill/domain/core/text';

export interface Wording {
  subject: string;
  text: string;
}

export type CodeLetter = Record<Language, (code: string) => Wording>;

export const signInLetter: CodeLetter = {
  es: code => ({
    subject: 'Tu código para ingresar',
    text: `Tu código para ingresar es ${code}.\n\nVence en 10 minutos. No lo compartas: nunca te lo pediremos. Si no lo pediste tú, ignora este correo.`,
  }),
  en: code => ({
    subject: 'Your sign-in code',
    text: `Your sign-in code is ${code}.\n\nIt expires in 10 minutes. Do not share it: we will never ask for it. If you did not request it, ignore this email.`,
  }),
};

export const newEmailLetter: CodeLetter = {
  es: code => ({
    subject: 'Confirma tu nuevo correo',
    text: `Tu código para confirmar este correo es ${code}.\n\nVence en 10 minutos. Si no lo pediste tú, ignora este correo.`,
  }),
  en: code => ({
    subject: 'Confirm your new email',
    text: `Your code to confirm this email is ${code}.\n\nIt expires in 10 minutes. If you did not request it, ignore this email.`,
  }),
};

export const emailChangedLetter: Record<Language, (email: string) => Wording> =
  {
    es: email => ({
      subject: 'El correo de tu cuenta cambió',
      text: `Tu cuenta ahora usa el correo ${email}.\n\nSi no hiciste este cambio, llama al call center de tu distribuidora.`,
    }),
    en: email => ({
      subject: "Your account's email has changed",
      text: `Your account now uses ${email}.\n\nIf you did not make this change, call your distributor's call centre.`,
    }),
  };
