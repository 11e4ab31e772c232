import type { Preset } from '../../../common/api/types';
import type { QuestionRequest } from '../../api/ask';
import type { IconName } from '../../components/Icon';

interface PresetDescription {
  label: string;
  icon: IconName;
  placeholder: string;
}

export const PRESETS: Record<Preset, PresetDescription> = {
  draftEmail: { label: 'Draft email', icon: 'mail-outline', placeholder: 'To whom, about what?' },
  clientUpdate: {
    label: 'Client update',
    icon: 'briefcase-outline',
    placeholder: 'Which client or project?',
  },
  summary: { label: 'Summary', icon: 'reader-outline', placeholder: 'A summary of what?' },
  actionPlan: { label: 'Action plan', icon: 'checkbox-outline', placeholder: 'A plan for what?' },
};

/** "Draft email: to the client", or whichever of the two parts request has. */
export function formatQuestion({ preset, question }: QuestionRequest): string {
  return [preset && PRESETS[preset].label, question].filter(Boolean).join(': ');
}
