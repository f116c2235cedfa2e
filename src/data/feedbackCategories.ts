/** How each kind of feedback is named, drawn and prompted. */
import type { FeedbackCategory } from '@nearlands/contract';
import type { IconName } from '../types/icon';

interface CategoryInfo {
  label: string;
  icon: IconName;
  prompt: string;
}

export const CATEGORY_INFO: Record<FeedbackCategory, CategoryInfo> = {
  bug: { label: 'Bug', icon: 'bug-outline', prompt: 'What happened, and what did you expect?' },
  data: {
    label: 'Data correction',
    icon: 'map-marker-alert-outline',
    prompt: 'What is wrong or missing, and what should it say?',
  },
  idea: { label: 'Idea', icon: 'lightbulb-outline', prompt: 'What would make Nearlands better?' },
};
