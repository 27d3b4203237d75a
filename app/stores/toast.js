import { SECOND } from '@adult-dating-chat/rules/time';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_FOR = 4 * SECOND;

/** `hosts` are the mounted Toast components; the last is in the topmost modal. */
export const useToast = create(() => ({ text: null, hosts: [] }));

let timer;

export function showToast(text) {
  clearTimeout(timer);
  useToast.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_FOR);
}

export function addToastHost(id) {
  useToast.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useToast.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}
