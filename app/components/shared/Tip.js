import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { TIPS } from '../../../core/tips.js';
import { useSettings } from '../../context/useSettings';
import { settingsRecord } from '../../services/settings';
import { LightbulbIcon } from '../../styles/icons';
import { Notice } from './Notice';

const markSeen = (name) =>
  settingsRecord.update((settings) => ({
    ...settings,
    seenTips: [...new Set([...settings.seenTips, name])],
  }));

/** Shown on one visit only: it stays until dismissed or left, and never comes back. */
export function Tip({ name, style }) {
  const { seenTips } = useSettings();
  const isFocused = useIsFocused();
  const [isShown, setShown] = useState(!seenTips.includes(name));

  useEffect(() => {
    if (!isShown || !isFocused) return undefined;
    markSeen(name);
    return () => setShown(false);
  }, [isShown, isFocused, name]);

  if (!isShown) return null;
  return (
    <Notice
      icon={LightbulbIcon}
      action={{ title: 'Got it', onPress: () => setShown(false) }}
      style={style}
    >
      {TIPS[name].text}
    </Notice>
  );
}
