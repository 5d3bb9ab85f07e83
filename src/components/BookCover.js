import { StyleSheet } from 'react-native';

import { useServices } from '../ServicesContext';
import { getCoverColor } from '../utils/coverColor';
import { getImageUrl } from '../utils/imageUrl';
import { getParagraphAlignment } from '../utils/textDirection';
import CoverFrame from './CoverFrame';
import TypesetCover from './TypesetCover';

/** The typeset cover lies under the image, so it shows until one has loaded. */
function BookCover({ title, width, style }) {
  const { CachedImage, config } = useServices();

  return (
    <CoverFrame width={width} style={style}>
      <TypesetCover
        text={title.title}
        color={getCoverColor(title.id)}
        width={width}
        align={getParagraphAlignment(title.title)}
      />
      {title.coverKey && (
        <CachedImage
          source={{
            uri: getImageUrl(config.apiUrl, title.coverKey, 'thumbnail'),
          }}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </CoverFrame>
  );
}

export default BookCover;
