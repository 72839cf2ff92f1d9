import type { Language } from '@bidtayaar/core';
import { CODE_RULES } from '@bidtayaar/core/api';
import type { Letter } from './mailer';

const minutes = CODE_RULES.validMinutes;

const WORDING: Record<Language, { subject: string; advice: string }> = {
  en: {
    subject: 'Your BidTayaar sign-in code',
    advice: `It works for ${minutes} minutes. Don't tell it to anyone. If you didn't ask for it, ignore this mail.`,
  },
  hi: {
    subject: 'BidTayaar में साइन इन करने का आपका कोड',
    advice: `यह ${minutes} मिनट तक चलेगा। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा, तो इस मेल को अनदेखा करें।`,
  },
  ta: {
    subject: 'உங்கள் BidTayaar உள்நுழைவுக் குறியீடு',
    advice: `இது ${minutes} நிமிடங்களுக்குச் செல்லும். யாரிடமும் சொல்லாதீர்கள். நீங்கள் இதைக் கேட்கவில்லை என்றால், இந்த இமெயிலை விட்டுவிடுங்கள்.`,
  },
  bn: {
    subject: 'BidTayaar-এ সাইন ইন করার জন্য আপনার কোড',
    advice: `এটি ${minutes} মিনিট কাজ করবে। কাউকে বলবেন না। আপনি কোড না চেয়ে থাকলে এই মেলটি উপেক্ষা করুন।`,
  },
  mr: {
    subject: 'BidTayaar मध्ये साइन इन करण्यासाठी तुमचा कोड',
    advice: `हा कोड ${minutes} मिनिटे चालेल. तो कोणालाही सांगू नका. तुम्ही कोड मागितला नसेल, तर या मेलकडे दुर्लक्ष करा.`,
  },
  te: {
    subject: 'మీ BidTayaar సైన్ ఇన్ కోడ్',
    advice: `ఇది ${minutes} నిమిషాలు పనిచేస్తుంది. ఎవరికీ చెప్పకండి. మీరు కోడ్ అడగకపోతే, ఈ మెయిల్‌ను పట్టించుకోకండి.`,
  },
};

export function codeLetter(code: string, language: Language): Letter {
  const { subject, advice } = WORDING[language];
  return { subject, text: `${subject}:\n\n${code}\n\n${advice}\n` };
}
