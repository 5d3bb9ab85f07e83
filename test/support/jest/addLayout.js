import { StyleSheet } from 'react-native';

export const WINDOW_SIZE = { width: 390, height: 844 };
const CONTENT_HEIGHT = 60;

let viewCount = 0;

function estimateLayout(style) {
  const { width, height, flex, top, bottom } = StyleSheet.flatten(style);
  const fillsParent = flex > 0 || (top !== undefined && bottom !== undefined);
  const defaultHeight = fillsParent ? WINDOW_SIZE.height : CONTENT_HEIGHT;
  return {
    x: 0,
    y: 0,
    width: Number.isFinite(width) ? width : WINDOW_SIZE.width,
    height: Number.isFinite(height) ? height : defaultHeight,
  };
}

/** Extends a mock component of the React Native preset with `onLayout` and `measure`. */
export function addLayout(MockComponent, defaultStyle = {}) {
  return class extends MockComponent {
    // findNodeHandle returns this tag, which a sheet needs for its scroll view.
    _nativeTag = ++viewCount;

    getLayout() {
      return estimateLayout([defaultStyle, this.props.style]);
    }

    measure = callback => {
      const { x, y, width, height } = this.getLayout();
      callback(x, y, width, height, x, y);
    };

    componentDidMount() {
      const layout = this.getLayout();
      this.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
      this.props.onContentSizeChange?.(layout.width, layout.height);
    }
  };
}
