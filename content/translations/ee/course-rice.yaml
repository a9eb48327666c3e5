title:
  fr: Le riz
  text: Mɔlu
  status: draft
summary:
  fr: Du choix de la parcelle à la vente, en bas-fond, en irrigué ou sur le plateau.
  text: Tso agblea tiatia dzi va ɖo nudzadzra dzi, le bali me, le agble si me wokplɔa tsi yina me alo le anyigba kɔkɔ dzi.
  status: draft
module.rice-prepare:
  fr: Préparer la campagne
  text: Dzadzraɖo ɖe agbledeɣi ŋu
  status: draft
module.rice-establish:
  fr: Installer la culture
  text: Mɔlugble gɔmedzedze
  status: draft
module.rice-protect:
  fr: Nourrir et protéger le riz
  text: Nuɖuɖu nana mɔlu kple eƒe takpɔkpɔ
  status: draft
module.rice-earn:
  fr: Se protéger, récolter et vendre
  text: Ame ɖokui takpɔkpɔ, nuŋeŋe kple nudzadzra
  status: draft
calendar.compost:
  fr: Allez voir si vous avez assez de paille et de fumier pour faire du compost.
  text: Yi nàkpɔe ɖa be gbe ƒuƒu kple lãwo ƒe mi le asiwò wòsɔ be nàwɔ compost hã.
  status: draft
calendar.site:
  fr: "Allez voir votre parcelle : mesurez-la et repérez le chemin de l'eau."
  text: "Yi nàkpɔ wò agblea ɖa: dzidzee, eye nàde dzesi afi si tsi tona."
  status: draft
calendar.variety:
  fr: Allez voir quelle semence certifiée convient à votre champ.
  text: Yi nàkpɔ nuku certifiée si sɔ na wò agblea.
  status: draft
calendar.seed-test:
  fr: "Allez voir si votre semence est vivante : testez 100 grains."
  text: "Yi nàkpɔe ɖa be wò nukua le agbe hã: do ku 100 kpɔ."
  status: draft
calendar.land:
  fr: "Allez voir votre champ : il se laboure 3 à 4 semaines avant de planter."
  text: "Yi nàkpɔ wò agblea ɖa: woŋlɔa anyigba kɔsiɖa 3 va ɖo 4 hafi doa mɔlu."
  status: draft
calendar.seed-sorting:
  fr: Allez voir si le sol est bien humide, et triez la semence juste avant de semer.
  text: Yi nàkpɔe ɖa be anyigba ƒo tsi nyuie hã, eye nàtia nukua me teti hafi nàƒãe.
  status: draft
calendar.sowing:
  fr: "Allez voir votre semis : le NPK se donne au semis direct, ou au repiquage."
  text: "Yi nàkpɔ nu si nèƒã la ɖa: wodea NPK ne wole nu ƒãm tẽe, alo ne wole mɔluviwo hom le dodom."
  status: draft
calendar.emergence:
  fr: Allez voir si le riz lève partout, au champ ou en pépinière.
  text: Yi nàkpɔe ɖa be mɔlua le miemiem le afi sia afi hã, le agblea me alo le pépinière me.
  status: draft
calendar.young-plants:
  fr: "Allez voir vos plants : repiquez ceux de la pépinière, ou désherbez le semis direct."
  text: "Yi nàkpɔ wò mɔluviwo ɖa: ho esiwo le pépinière me nàdo, alo ŋlɔ gbe le esiwo nèƒã tẽe la me."
  status: draft
calendar.first-weeding:
  fr: "Allez voir si des herbes poussent : désherbez toujours avant de donner l'urée."
  text: "Yi nàkpɔe ɖa be gbewo le miemiem hã: ŋlɔ gbe ɣesiaɣi hafi nàde urée."
  status: draft
calendar.tillering:
  fr: "Allez voir les tiges : l'urée se donne quand elles se multiplient, puis quand l'épi naît."
  text: "Yi nàkpɔ mɔlua ƒe atiwo ɖa: wodea urée ne wole dzidzim ɖe edzi, eye emegbe ne mɔlua ƒe ta le dzɔdzɔm."
  status: draft
calendar.second-weeding:
  fr: Allez voir si les herbes sont revenues entre les lignes.
  text: Yi nàkpɔe ɖa be gbewo gamie ɖe fliawo dome hã.
  status: draft
calendar.panicle:
  fr: "Allez fendre une tige : si l'épi naît tout juste, pensez à la deuxième urée."
  text: "Yi nàdze mɔlu ƒe ati ɖeka me: ne eƒe ta le dzɔdzɔm teti la, ɖo ŋku urée evelia dzi."
  status: draft
calendar.leaves:
  fr: Allez voir si les feuilles portent des taches ou des traits jaunes.
  text: Yi nàkpɔe ɖa be ɖiƒoƒowo alo fli aŋgbaɖiɖiwo le aŋgbawo ŋu hã.
  status: draft
calendar.booting:
  fr: "Allez voir si votre riz a soif : ses épis ont besoin d'eau."
  text: "Yi nàkpɔe ɖa be tsikɔ le wò mɔlua wum hã: eƒe tawo hiã tsi."
  status: draft
calendar.heading:
  fr: Allez voir si les épis sortent, et guettez les oiseaux dès les premiers grains.
  text: Yi nàkpɔe ɖa be mɔlua ƒe tawo le dodom hã, eye nàdzɔ xewo ŋu tso esime ku gbãtɔwo do.
  status: draft
calendar.flowering:
  fr: "Allez voir les épis : tant qu'ils fleurissent ou se remplissent, il leur faut de l'eau."
  text: "Yi nàkpɔ mɔlua ƒe tawo ɖa: zi ale si wole se ƒom alo le yɔyɔm la, wohiã tsi."
  status: draft
calendar.ripening:
  fr: "Allez voir les grains : chassez les oiseaux, et récoltez si 8 sur 10 sont jaunes."
  text: "Yi nàkpɔ kuawo ɖa: nya xewo, eye nàxa mɔlua ne ku 8 le 10 me wɔ aŋgbaɖiɖi."
  status: draft
calendar.draining:
  fr: "Allez voir s'il reste de l'eau au champ : videz-la 10 jours avant la récolte."
  text: "Yi nàkpɔe ɖa be tsi gale agblea me hã: ɖee le eme ŋkeke 10 do ŋgɔ na nuŋeŋe."
  status: draft
calendar.harvest:
  fr: "Allez voir le riz encore sur pied : coupez quand 8 grains sur 10 sont jaunes."
  text: "Yi nàkpɔ mɔlu si womexa haɖe o la ɖa: lãe ne ku 8 le 10 me wɔ aŋgbaɖiɖi."
  status: draft
calendar.drying:
  fr: Allez voir si le paddy récolté est bien sec avant de le mettre en sac.
  text: Yi nàkpɔe ɖa be paddy si nèxa la ƒu nyuie hã, hafi nàkɔe ɖe kotoku me.
  status: draft
calendar.accounts:
  fr: Allez voir vos sacs au magasin, puis faites les comptes de la campagne.
  text: Yi nàkpɔ wò kotokuwo ɖa le agbaxɔ me, eye nàbu agbledeɣi la ƒe akɔnta.
  status: draft
