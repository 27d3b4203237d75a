import StepPage from './StepPage';
import { usePhotoUploads } from '../../caching/photoUploads';
import { addDraftPhoto } from '../../stores/onboardingDraft';
import PhotosField from '../common/profile/PhotosField';

export default function PhotosStep({ page, profile, onChange }) {
  const uploads = usePhotoUploads({ count: profile.photos.length, onUploaded: addDraftPhoto });
  return (
    <StepPage {...page} ready={page.ready && uploads.waiting === 0}>
      <PhotosField
        photos={profile.photos}
        onChange={(photos) => onChange({ photos })}
        uploads={uploads}
      />
    </StepPage>
  );
}
