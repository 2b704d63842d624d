import { StyleSheet } from 'react-native';

import { Text } from '../ui';

/** @param {import('../../domain/commentText').CommentSegment} segment */
export const isOpenable = ({ type }) => type === 'link' || type === 'itemKey';

/**
 * @param {{segments: import('../../domain/commentText').CommentSegment[],
 *   onOpenSegment: (segment: object) => void, onLongPress: () => void}} props
 */
export function CommentBody({ segments, onOpenSegment, onLongPress }) {
  if (segments.length === 0) return null;

  function renderSegment(segment, index) {
    if (segment.type === 'text') return segment.text;
    const linkProps = isOpenable(segment) && {
      role: 'link',
      weight: 'semibold',
      style: styles.link,
      onPress: () => onOpenSegment(segment),
      onLongPress,
    };
    return (
      <Text key={index} color="accent" weight="extrabold" {...linkProps}>
        {segment.text}
      </Text>
    );
  }

  return <Text>{segments.map(renderSegment)}</Text>;
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
