# The Library. Every module gets a fact sheet without being listed. See docs/library.md.

# The lessons that "npm run library" turns into videos.
videos:
  - rice-seed
  - rice-planting
  - rice-harvest
  - cocoa-pruning
  - cocoa-black-pod
  - cocoa-fermenting
  - garden-watering

# Any other PDF or MP4. Put it in files/ and add a line like this one:
#  - { file: guide-moutons.pdf, title: Soigner ses moutons, theme: other }
files:
