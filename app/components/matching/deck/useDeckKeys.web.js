import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const COMMANDS = { ArrowLeft: 'pass', ArrowRight: 'like', ArrowUp: 'details', Backspace: 'undo' };

export default function useDeckKeys(commands) {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const obey = (event) => {
      // A held key would spend a day's likes in two seconds.
      if (event.repeat || event.altKey || event.ctrlKey || event.metaKey) return;
      if (!COMMANDS[event.key] || document.querySelector('[aria-modal="true"]')) return;
      event.preventDefault();
      commands[COMMANDS[event.key]]();
    };
    document.addEventListener('keydown', obey);
    return () => document.removeEventListener('keydown', obey);
  }, [focused, commands]);
}
