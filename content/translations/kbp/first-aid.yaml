title:
  fr: Premiers secours
  text: Kajalaɣ sɩnaʋ
  status: draft
s1:
  fr: Éloignez vite la personne du pesticide, et mettez-la au grand air.
  text: Lɩzɩ ɛyʋ pesticide cɔlɔ lɔŋ, nɛ ŋwoni-i ɖenɖe helim kɩbam wɛɛ yɔ.
  status: draft
s2:
  fr: Couvrez vos mains avec des gants ou des sachets, et ne respirez pas le produit.
  text: Huuzi ñe-nesi yɔɔ nɛ gants yaa sachet waa. Taafezi pesticide.
  status: draft
s3:
  fr: Demandez à quelqu'un d'appeler les secours, au 118.
  text: Heyi nɔɔyʋ se ɛyaa secours mba kaŋgalaafu 118 yɔɔ.
  status: draft
s4:
  fr: Si le produit a touché la peau, enlevez les habits salis.
  text: Yee pesticide etukuni tɔnʋʋ yɔ, lɩzɩ tokonaa mba pɔ-yɔɔ kɩwɛɛ yɔ.
  status: draft
s5:
  fr: Lavez la peau à grande eau, avec du savon.
  text: Ñalɩ tɔnʋʋ nɛ lɩm sakɩyɛ nɛ fɔɔfɔɔ.
  status: draft
s6:
  fr: S'il a touché les yeux, rincez-les tout de suite à l'eau propre, pendant 15 minutes.
  text: Yee kitukuni ɛza yɔ, ñalɩ-yɛ kpaagbaa nɛ lɩm kɩbam cɛcɛsɩ 15.
  status: draft
s7:
  fr: Allez ensuite au centre de santé, même si l'œil va mieux.
  text: Pʋwayɩ lɛ, wolo ɖɔkɔtɔ, paa ɛsɩyɛ ɛɛtasɩɣ wɩɣʋ yɔ.
  status: draft
s8:
  fr: Si la personne en a avalé, partez immédiatement au centre de santé.
  text: Yee ɛyʋ eli pesticide yɔ, woni-i ɖɔkɔtɔ kpaagbaa.
  status: draft
s19:
  fr: Partez même si elle se sent bien.
  text: Paa ɛwɛ alaafɩya yɔ, woni-i.
  status: draft
s9:
  fr: Ne la faites pas vomir.
  text: Taala nabʋyʋ se pɩkɔnɩ-ɩ tɔʋ.
  status: draft
s10:
  fr: Ne donnez ni lait, ni huile rouge, ni alcool.
  text: Taaha-ɩ naalɩm. Taaha-ɩ num kɩsɛɛmɩm. Taaha-ɩ sʋlʋm.
  status: draft
s11:
  fr: Si la personne est évanouie, couchez-la sur le côté.
  text: Yee ɛyʋ ɛtɔlaa nɛ ɛɛsɩŋ ɛ-tɩ yɔ, sɩɩ-ɩ nɛ ɛhɩnɩ ɛ-kpɛɛŋa yɔɔ.
  status: draft
s12:
  fr: Ne lui donnez rien à boire ni à manger.
  text: Taaha-ɩ nabʋyʋ se ɛñɔɔ yaa ɛtɔɔ.
  status: draft
s13:
  fr: Appelez le 118 et surveillez sa respiration.
  text: Yaa kaŋgalaafu 118 nɛ ŋcɔnɩ ɛzɩma efeziɣ yɔ.
  status: draft
s14:
  fr: Le mal de tête, les vertiges et les sueurs sont des signes de danger.
  text: Ñʋʋ wɩɣʋ, vertiges nɛ sueurs wɩlɩɣ se ɛ-wezuu wɛ kaɖɛ taa.
  status: draft
s20:
  fr: La bave, les vomissements, les tremblements et la respiration difficile aussi.
  text: Bave, tɔʋ, tomnaɣ seluu nɛ fezuu kaɖɛ wɩlɩɣ mbʋ ɖɔɖɔ.
  status: draft
s15:
  fr: Au premier signe, emmenez la personne au centre de santé.
  text: Ŋna pɩ-taa kʋɖʋm lɛ, woni ɛyʋ ɖɔkɔtɔ kpaagbaa.
  status: draft
s16:
  fr: Emportez l'étiquette du produit.
  text: Kpaɣ pesticide étiquette nɛ ŋwoni.
  status: draft
s17:
  fr: Appelez les secours au 118.
  text: Yaa secours mba kaŋgalaafu 118 yɔɔ.
  status: draft
s18:
  fr: Si un véhicule est là, partez sans attendre les secours.
  text: Yee lɔɔɖɩyɛ ɛwɛɛ yɔ, ɖɛɛ. Taaɖaŋ secours mba.
  status: draft
alt.move-away:
  fr: Une femme en gants et en bottes soutient un homme et l'éloigne d'un pulvérisateur renversé et de son nuage.
  text: Halʋ weyi esuu gants nɛ naakoma sɔsɔna yɔ, ɛɖɔkɩ abalʋ nɛ ewokini-i poliŋ nɛ pulvérisateur ŋgʋ kɩtɔlaa yɔ nɛ kɩ-ñɔsɩ.
  status: draft
alt.wash-skin:
  fr: Un homme torse nu se savonne le bras sous l'eau versée par une main gantée, sa chemise tachée jetée à terre.
  text: Abalʋ ñalɩɣ ɛ-hamʋʋ nɛ fɔɔfɔɔ. Nɔɔyʋ suu gants nɛ ɛpɩyɩɣ lɩm. Abalʋ toko wɛnɩ yʋsasɩ nɛ kɩwɛ tataa.
  status: draft
alt.rinse-eye:
  fr: Une tête penchée de côté reçoit un filet d'eau sur l'œil du bas, du nez vers l'oreille, près d'un cadran marqué 15 minutes.
  text: Ñʋʋ wɛ hɔɔlʋʋ kʋɖʋmʋʋ yɔɔ. Lɩm kpeŋ pɩ-tɛɛ ɛsɩyɛ yɔɔ, kpaɣnɩ mɔɔʋ nɛ piwolo nɩŋgbaŋʋʋ. Pama se cɛcɛsɩ 15.
  status: draft
alt.swallowed:
  fr: Un doigt dans la bouche, un verre de lait, une bouteille d'huile rouge et une bouteille d'alcool sont chacun barrés d'une croix.
  text: "Niye nɔɔ taa, naalɩm kɔpʋ, num kɩsɛɛmɩm kokola nɛ sʋlʋm kokola : croix wɛ pɩtɩŋa pɩ-yɔɔ."
  status: draft
alt.on-the-side:
  fr: Un homme aux yeux fermés est couché sur le côté, un genou plié, la main sous la joue et la bouche vers le sol.
  text: Abalʋ hɩnɩ ɛ-kpɛɛŋa yɔɔ nɛ ɛ-ɛza tokuli. Ekpiyi nɩŋgbaŋaɣ kʋɖʋmaɣ, ɛ-nandaka wɛ ɛ-ñʋʋ tɛɛ, nɛ ɛ-nɔɔ cɔŋnɩ tataa.
  status: draft
alt.health-centre:
  fr: Un homme en sueur, soutenu par une femme gantée qui tient l'étiquette, arrive au centre de santé, près d'un téléphone affichant 118.
  text: Abalʋ weyi ɛwɛnɩ sueurs yɔ ɛtalɩɣ ɖɔkɔtɔ. Halʋ weyi esuu gants nɛ ɛwɛnɩ étiquette yɔ, ɛɖɔkɩ-ɩ. Kaŋgalaafu wɩlɩɣ 118.
  status: draft
