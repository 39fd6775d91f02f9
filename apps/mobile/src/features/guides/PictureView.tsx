import type { Picture } from '@village-planner/catalog/guides';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { SYSTEM_FONT_FAMILY } from '../../ui/primitives/Text.tsx';

export function PictureView({ picture, style, ...props }: ViewProps & { picture: Picture }) {
  const { width, height, background, paths, texts } = picture;
  return (
    <View
      {...props}
      style={[styles.frame, { aspectRatio: width / height, backgroundColor: background }, style]}
    >
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {paths.map((path, index) => (
            <Path key={index} {...path} />
          ))}
        </G>
        {texts.map(({ text, ...attributes }, index) => (
          <SvgText
            key={index}
            {...attributes}
            fontFamily={SYSTEM_FONT_FAMILY}
            fontWeight="600"
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
