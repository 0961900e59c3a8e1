import { useNavigation } from '@react-navigation/native';
import FileImage from 'lucide-react-native/icons/file-image';
import { useState } from 'react';
import { Image } from 'react-native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { radii } from '@/ui/theme';
import { usePhoto } from './usePhoto';
import { usePrescriptionDates } from './usePrescriptionDates';

const SHOWN_AT_FIRST = 3;
const THUMBNAIL = { width: 40, height: 40, borderRadius: radii.control };

function Thumbnail({ id }: { id: string }) {
  const photo = usePhoto(id);
  if (!photo) return <IconTile icon={FileImage} />;
  return <Image aria-hidden source={{ uri: photo.uri }} resizeMethod="resize" style={THUMBNAIL} />;
}

function PhotoRow({ id, isLatest }: { id: string; isLatest: boolean }) {
  const navigation = useNavigation();
  return (
    <ListRow
      // A thumbnail costs the opening of a whole photo, and years of repeats add up.
      leading={isLatest ? <Thumbnail id={id} /> : <IconTile icon={FileImage} />}
      title="Prescription photo"
      subtitle={usePrescriptionDates(id)}
      onPress={() => navigation.navigate('PrescriptionPhoto', { id })}
    />
  );
}

/** A medication's prescriptions, newest first. `ids` are in the order that they were linked. */
export function PrescriptionPhotos({ ids }: { ids: readonly string[] }) {
  const [showsAll, setShowsAll] = useState(false);
  if (ids.length === 0) return null;
  const shown = ids.slice(showsAll ? 0 : -SHOWN_AT_FIRST).reverse();
  return (
    <Card divided>
      {shown.map((id, place) => (
        <PhotoRow key={id} id={id} isLatest={place === 0} />
      ))}
      {shown.length < ids.length && (
        <Button
          label="Show older photos"
          variant="text"
          size="small"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
