/** The works of others that ship inside the app, or that its breed model learnt from. */
export const credits = [
  {
    use: 'places',
    works: [
      {
        name: 'GeoNames',
        by: 'geonames.org',
        licence: 'CC BY 4.0',
        url: 'https://www.geonames.org',
      },
    ],
  },
  {
    use: 'breedModel',
    works: [
      {
        name: 'DINOv2',
        by: 'Meta AI',
        licence: 'Apache 2.0',
        url: 'https://github.com/facebookresearch/dinov2',
      },
    ],
  },
  {
    use: 'breedPhotos',
    works: [
      {
        name: 'Oxford-IIIT Pet',
        by: 'O. M. Parkhi, A. Vedaldi, A. Zisserman, C. V. Jawahar',
        licence: 'CC BY-SA 4.0',
        url: 'https://www.robots.ox.ac.uk/~vgg/data/pets/',
      },
      {
        name: 'Asirra',
        by: 'Microsoft Research, Petfinder.com',
        licence: 'CDLA-Permissive-2.0',
        url: 'https://www.microsoft.com/download/details.aspx?id=54765',
      },
      {
        name: 'NIPS 2017 development set',
        by: 'Flickr',
        licence: 'CC BY 2.0',
        url: 'https://github.com/yuyang-long/SSA',
      },
    ],
  },
  {
    use: 'look',
    works: [
      {
        name: 'Inter',
        by: 'The Inter Project Authors',
        licence: 'SIL Open Font License 1.1',
        url: 'https://github.com/rsms/inter',
      },
      {
        name: 'Lucide',
        by: 'Lucide Icons and Contributors',
        licence: 'ISC',
        url: 'https://lucide.dev/license',
      },
    ],
  },
] as const
