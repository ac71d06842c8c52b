import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { ImageSource, PickedFile } from '../../../services/device.types';
import { useServices } from '../../../services/ServicesProvider';
import { colors, radii } from '../../../theme';
import { AppText, Button, FieldFrame, IconButton, Row } from '../../shared';

const PICK_PROBLEMS = {
  cancelled: undefined,
  permissionDenied:
    'Dropline isn’t allowed to use this. Allow it in Settings, or use the name alone.',
  unavailable: 'This isn’t available on this phone. The name alone is enough.',
};

interface ProofPhotoPickerProps {
  photo: PickedFile | null;
  onChange: (photo: PickedFile | null) => void;
}

export function ProofPhotoPicker({ photo, onChange }: ProofPhotoPickerProps) {
  const { imagePicker } = useServices();
  const [problem, setProblem] = useState<string>();

  const pickPhoto = async (source: ImageSource) => {
    const result = await imagePicker.pickImage(source);
    setProblem(result.status === 'picked' ? undefined : PICK_PROBLEMS[result.status]);
    if (result.status === 'picked') {
      onChange(result.file);
    }
  };

  return (
    <FieldFrame label="Photo (optional)" errorMessage={problem}>
      {photo ? (
        <Row gap="md">
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel="Chosen photo"
            style={styles.thumbnail}
          />
          <AppText variant="bodyStrong" style={styles.grow}>
            Photo added
          </AppText>
          <IconButton
            icon={Trash2}
            accessibilityLabel="Remove photo"
            onPress={() => onChange(null)}
          />
        </Row>
      ) : (
        <Row>
          <Button
            label="Camera"
            icon={Camera}
            variant="neutral"
            size="small"
            onPress={() => void pickPhoto('camera')}
            style={styles.grow}
          />
          <Button
            label="Gallery"
            icon={Images}
            variant="neutral"
            size="small"
            onPress={() => void pickPhoto('gallery')}
            style={styles.grow}
          />
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: radii.input, backgroundColor: colors.divider },
});
