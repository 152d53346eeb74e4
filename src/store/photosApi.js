import {api} from './api';
import {getJobEntryTags} from './jobsApi';

// Open jobs show the firm's seal.
function getOwnerTags(result, error, {owner}) {
  return owner.jobId
    ? getJobEntryTags(result, error, owner)
    : ['Register', 'Job'];
}

export const photosApi = api.injectEndpoints({
  endpoints: build => ({
    getPhoto: build.query({
      query: owner => services => services.photos.getPhoto(owner),
    }),
    captureStepPhoto: build.mutation({
      query: shot => services => services.stepPhotos.captureStepPhoto(shot),
      invalidatesTags: getJobEntryTags,
    }),
    importLibraryPhotos: build.mutation({
      query: input => services =>
        services.stepPhotos.importLibraryPhotos(input),
      invalidatesTags: getJobEntryTags,
    }),
    moveStepPhoto: build.mutation({
      query: input => services => services.stepPhotos.moveStepPhoto(input),
      invalidatesTags: getJobEntryTags,
    }),
    setCameraPhoto: build.mutation({
      query: input => services => services.photos.setCameraPhoto(input),
      invalidatesTags: getOwnerTags,
    }),
    setLibraryPhoto: build.mutation({
      query: input => services => services.photos.setLibraryPhoto(input),
      invalidatesTags: getOwnerTags,
    }),
    editPhoto: build.mutation({
      query: input => services => services.photos.editPhoto(input),
      invalidatesTags: getOwnerTags,
    }),
    deletePhoto: build.mutation({
      query: input => services => services.photos.deletePhoto(input),
      invalidatesTags: getOwnerTags,
    }),
  }),
});

export const {
  useGetPhotoQuery,
  useCaptureStepPhotoMutation,
  useImportLibraryPhotosMutation,
  useMoveStepPhotoMutation,
  useSetCameraPhotoMutation,
  useSetLibraryPhotoMutation,
  useEditPhotoMutation,
  useDeletePhotoMutation,
} = photosApi;
