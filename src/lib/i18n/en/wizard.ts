export const wizard = {
  next: 'Next',
  previousStep: 'Previous step',
  finish: 'Finish',
  progress: 'Step {{number}} of {{count}}',
  steps: {
    tips: { label: 'Tips', title: 'Photo tips' },
    photo: { label: 'Photo', title: 'Wall photo' },
    crop: { label: 'Corners', title: 'Crop and corners' },
    attributes: { label: 'Details', title: 'Wall details' },
    holds: { label: 'Holds', title: 'Mark the holds' }
  },
  tips: {
    title: 'One good photo',
    straight: {
      title: 'Shoot straight on',
      text: 'Stand in line with the middle of the wall, and tilt your phone to match it.'
    },
    whole: {
      title: 'Capture the whole wall',
      text: 'Get all four corners in, kickboard included.'
    },
    light: {
      title: 'Use even light',
      text: 'Lights on, flash off. Shadows and glare hide holds.'
    }
  },
  shapes: {
    title: 'Which walls work',
    supported: 'Mostly flat, and fits in one photo',
    unsupported: 'Not supported',
    vertical: 'Vertical',
    overhang: 'Overhang',
    kickboard: 'With a kickboard',
    corner: 'Corners',
    roof: 'Roofs',
    manyAngles: 'Many angles'
  },
  photo: {
    emptyTitle: 'Add a photo of your wall',
    emptyHint:
      'The photo stays on this phone, unless you choose to share the wall.',
    preview: 'Your wall photo',
    camera: 'Take photo',
    library: 'Choose photo',
    failed: "That didn't work. Try again.",
    openSettings: 'Open settings',
    clearsHolds_one: 'A new photo clears the hold that you marked',
    clearsHolds_other: 'A new photo clears the {{count}} holds that you marked',
    denied: {
      camera: {
        title: 'Camera access is off',
        hint: 'Allow it in settings, or choose a photo instead.'
      },
      library: {
        title: 'Photo access is off',
        hint: 'Allow it in settings, or take a photo instead.'
      }
    },
    unavailable: {
      camera: {
        title: "The camera isn't available",
        hint: 'Choose a photo instead.'
      },
      library: {
        title: "Couldn't open your photos",
        hint: 'Try again, or take a photo instead.'
      }
    },
    unreadable: {
      camera: {
        title: "Couldn't keep that photo",
        hint: 'Free up some storage and try again.'
      },
      library: {
        title: "Couldn't use that file",
        hint: 'Choose a JPEG, PNG or HEIC photo. If it is one, free up some storage.'
      }
    }
  },
  framing: {
    canvas: 'Wall photo with crop and corner handles',
    title: "Drag the rings to your wall's corners",
    hint: 'Drag the bars to crop. Pinch to zoom.',
    failed: "Couldn't save the cropped photo",
    croppedHolds_one: '{{count}} hold is outside the crop',
    croppedHolds_other: '{{count}} holds are outside the crop',
    croppedHoldsHint: 'Widen the crop, or Next removes what is outside.',
    errors: {
      CROSSED: {
        title: 'The corners are crossed',
        hint: "Move them so that the outline doesn't cross itself or bend inwards."
      },
      COLLAPSED: {
        title: 'The corners are too close together',
        hint: 'Spread them out to the four corners of your wall.'
      }
    }
  },
  attributes: {
    name: 'Name',
    namePlaceholder: 'e.g. Garage',
    nameRequired: 'Give your wall a name',
    type: 'Type',
    types: {
      home: 'Home',
      spray: 'Spray',
      board: 'Woody',
      training: 'Training'
    },
    height: 'Height ({{unit}})',
    width: 'Width ({{unit}})',
    sizeHint: 'Measure the height along the climbing surface.',
    estimatedWidthHint: 'The width is worked out from your photo, so check it.',
    lengthRange: 'Enter {{min}} to {{max}} {{unit}}',
    angle: 'Angle (°)',
    angleSlider: 'Overhang',
    angleHint: 'How far it overhangs. 0° is vertical.',
    angleRange: 'Enter a whole number from {{min}} to {{max}}',
    sideView: 'Side view of a wall that overhangs by {{angleDeg}}°'
  }
} as const
