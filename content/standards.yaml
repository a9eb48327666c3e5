# What "npm run content:check" asks of the courses. The counts under "courses" are minimums.
courses:
  rice: { modules: 4, lessons: 16, questions: 10, pictureQuestions: 1, ownPictures: 4, calendar: days }
  cocoa: { modules: 4, lessons: 16, questions: 10, pictureQuestions: 1, ownPictures: 4, calendar: months }
  market_gardening: { modules: 2, lessons: 6, questions: 5, pictureQuestions: 0, ownPictures: 2, calendar: none }

cards: { min: 6, max: 10 }
words: { min: 250, max: 400 }
calendarDays: { min: -100, max: 150 } # days after sowing

guessingPercent: 40 # always picking the longest, shortest or first option must score less
courseMegabytes: 12
narrationKilobytesAMinute: 90

# Banned in Togo, listed by the Stockholm or Rotterdam Conventions, or acutely hazardous.
# They may be named only in a text marked "safety". Case, accents and a final e are ignored.
bannedActives: [
  alachlore, aldicarbe, aldrine, atrazine, azinphos, cadusafos, captafol, carbofuran, carbosulfan,
  chlordane, chlordécone, chlorpyrifos, chlorpyriphos, DDT, dichlorvos, dicofol, dieldrine,
  endosulfan, endrine, fipronil, glyphosate, HCH, heptachlore, lindane, méthamidophos, méthomyl,
  mirex, monocrotophos, paraquat, parathion, pentachlorophénol, phorate, phosphamidon, terbufos,
  toxaphène, triazophos, trichlorfon
  ]
