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
