import { SECOND } from '@adult-dating-chat/rules/time';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_FOR = 4 * SECOND;

export const useToast = create(() => ({ text: null }));

let timer;

export function showToast(text) {
  clearTimeout(timer);
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_FOR);
}
