id: national-movement
subjectId: gk
title:
  en: Indian national movement
  hi: भारतीय राष्ट्रीय आंदोलन
topics:
  - id: british-rule-and-revolts
    title:
      en: British rule and revolts
      hi: ब्रिटिश शासन एवं विद्रोह
  - id: reform-and-early-nationalism
    title:
      en: Reform and early nationalism
      hi: सुधार एवं आरंभिक राष्ट्रवाद
  - id: gandhian-era
    title:
      en: Gandhian era
      hi: गांधी युग
  - id: revolutionaries-and-independence
    title:
      en: Revolutionaries and independence
      hi: क्रांतिकारी एवं स्वतंत्रता
questions:
  - id: national-movement-001
    topicId: british-rule-and-revolts
    level: easy
    en:
      stem: Which Nawab of Bengal was defeated at Plassey?
      options: [Siraj-ud-Daulah, Alivardi Khan, Murshid Quli Khan, Mir Qasim]
      solution: Robert Clive defeated Siraj-ud-Daulah in 1757. The Nawab's commander Mir Jafar had secretly sided with the Company.
    hi:
      stem: प्लासी के युद्ध में बंगाल का कौन-सा नवाब पराजित हुआ?
      options: [सिराजुद्दौला, अलीवर्दी खाँ, मुर्शिद कुली खाँ, मीर कासिम]
      solution: रॉबर्ट क्लाइव ने 1757 में सिराजुद्दौला को हराया। नवाब का सेनापति मीर जाफ़र गुप्त रूप से कंपनी से मिल गया था।
  - id: national-movement-002
    topicId: british-rule-and-revolts
    level: easy
    en:
      stem: Which Governor-General annexed states under the Doctrine of Lapse?
      options: [Lord Dalhousie, Lord Wellesley, Lord Cornwallis, Lord Auckland]
      solution: Dalhousie refused to recognise adopted heirs. Satara, Jhansi and Nagpur were annexed on this ground.
    hi:
      stem: किस गवर्नर-जनरल ने व्यपगत सिद्धांत (हड़प नीति) से राज्यों का विलय किया?
      options: [लॉर्ड डलहौज़ी, लॉर्ड वेलेज़ली, लॉर्ड कॉर्नवालिस, लॉर्ड ऑकलैंड]
      solution: डलहौज़ी ने दत्तक उत्तराधिकारियों को मान्यता नहीं दी। सतारा, झाँसी और नागपुर इसी आधार पर मिलाए गए।
  - id: national-movement-003
    topicId: british-rule-and-revolts
    level: easy
    en:
      stem: Whom did the rebels of 1857 proclaim Emperor of Hindustan?
      options: [Bahadur Shah Zafar, Shah Alam II, Wajid Ali Shah, Nana Saheb Peshwa]
      solution: The sepoys marched to Delhi and made the last Mughal their leader. The British later exiled him to Rangoon.
    hi:
      stem: 1857 के विद्रोहियों ने किसे हिंदुस्तान का बादशाह घोषित किया?
      options: [बहादुर शाह ज़फ़र, शाह आलम द्वितीय, वाजिद अली शाह, नाना साहब पेशवा]
      solution: सिपाहियों ने दिल्ली पहुँचकर अंतिम मुगल बादशाह को अपना नेता बनाया। बाद में अंग्रेज़ों ने उन्हें रंगून निर्वासित किया।
  - id: national-movement-004
    topicId: british-rule-and-revolts
    level: easy
    en:
      stem: Where on the Indian coast did Vasco da Gama land in 1498?
      options: [Calicut, Surat, Goa, Masulipatnam]
      solution: He reached Calicut by sailing round the Cape of Good Hope. Its ruler had the title Zamorin.
    hi:
      stem: वास्को द गामा 1498 में भारतीय तट पर कहाँ उतरा?
      options: [कालीकट, सूरत, गोवा, मसूलीपट्टनम]
      solution: वह आशा अंतरीप होकर कालीकट पहुँचा। वहाँ के शासक की उपाधि ज़मोरिन थी।
  - id: national-movement-005
    topicId: british-rule-and-revolts
    level: easy
    en:
      stem: Who was the first Viceroy of India?
      options: [Lord Canning, Lord Curzon, Lord Mayo, Lord Lawrence]
      solution: Canning became Viceroy in 1858, when the Crown took over the government from the East India Company.
    hi:
      stem: भारत का पहला वायसराय कौन था?
      options: [लॉर्ड कैनिंग, लॉर्ड कर्ज़न, लॉर्ड मेयो, लॉर्ड लॉरेंस]
      solution: 1858 में शासन ईस्ट इंडिया कंपनी से ब्रिटिश ताज के हाथ में जाने पर कैनिंग वायसराय बना।
  - id: national-movement-006
    topicId: reform-and-early-nationalism
    level: easy
    en:
      stem: Who founded the Brahmo Samaj?
      options: [Rammohan Roy, Keshab Chandra Sen, Swami Vivekananda, Dwarkanath Ganguly]
      solution: Raja Rammohan Roy founded it in Calcutta in 1828. He preached belief in one God and campaigned against sati.
    hi:
      stem: ब्रह्म समाज की स्थापना किसने की?
      options: [राममोहन राय, केशवचंद्र सेन, स्वामी विवेकानंद, द्वारकानाथ गांगुली]
      solution: राजा राममोहन राय ने 1828 में कलकत्ता में इसकी स्थापना की। उन्होंने एकेश्वरवाद का प्रचार और सती प्रथा का विरोध किया।
  - id: national-movement-007
    topicId: reform-and-early-nationalism
    level: easy
    en:
      stem: In which year was the Indian National Congress founded?
      options: ["1885", "1875", "1895", "1905"]
      solution: The Congress first met in Bombay in December 1885. The retired civil servant A. O. Hume organised it.
    hi:
      stem: भारतीय राष्ट्रीय कांग्रेस की स्थापना किस वर्ष हुई?
      options: ["1885", "1875", "1895", "1905"]
      solution: कांग्रेस का पहला अधिवेशन दिसंबर 1885 में बंबई में हुआ। सेवानिवृत्त अधिकारी ए. ओ. ह्यूम इसके आयोजक थे।
  - id: national-movement-008
    topicId: reform-and-early-nationalism
    level: easy
    en:
      stem: Who declared, ‘Swaraj is my birthright and I shall have it’?
      options: [Bal Gangadhar Tilak, Gopal Krishna Gokhale, Bipin Chandra Pal, Lala Lajpat Rai]
      solution: Tilak, called Lokmanya, made this his call. He spread his ideas through the papers Kesari and Mahratta.
    hi:
      stem: ‘स्वराज मेरा जन्मसिद्ध अधिकार है और मैं इसे लेकर रहूँगा’ किसने कहा?
      options: [बाल गंगाधर तिलक, गोपाल कृष्ण गोखले, बिपिन चंद्र पाल, लाला लाजपत राय]
      solution: यह लोकमान्य तिलक का नारा था। उन्होंने केसरी और मराठा पत्रों से अपने विचार फैलाए।
  - id: national-movement-009
    topicId: reform-and-early-nationalism
    level: easy
    en:
      stem: Which Viceroy partitioned Bengal in 1905?
      options: [Lord Curzon, Lord Ripon, Lord Lytton, Lord Dufferin]
      solution: Curzon's partition set off the Swadeshi and boycott movement. It was annulled in 1911.
    hi:
      stem: 1905 में बंगाल का विभाजन किस वायसराय ने किया?
      options: [लॉर्ड कर्ज़न, लॉर्ड रिपन, लॉर्ड लिटन, लॉर्ड डफ़रिन]
      solution: कर्ज़न के इस निर्णय से स्वदेशी और बहिष्कार आंदोलन शुरू हुआ। विभाजन 1911 में रद्द किया गया।
  - id: national-movement-010
    topicId: reform-and-early-nationalism
    level: easy
    en:
      stem: Which reformer gave the call ‘Go back to the Vedas’?
      options: [Dayananda Saraswati, Ramakrishna Paramahamsa, Debendranath Tagore, Jyotirao Phule]
      solution: Dayananda founded the Arya Samaj in 1875 on the authority of the Vedas. He wrote Satyarth Prakash.
    hi:
      stem: ‘वेदों की ओर लौटो’ का आह्वान किस सुधारक ने किया?
      options: [दयानंद सरस्वती, रामकृष्ण परमहंस, देवेंद्रनाथ ठाकुर, ज्योतिराव फुले]
      solution: दयानंद ने वेदों को आधार बनाकर 1875 में आर्य समाज की स्थापना की। सत्यार्थ प्रकाश उनकी रचना है।
  - id: national-movement-011
    topicId: gandhian-era
    level: easy
    en:
      stem: Where did Gandhi lead his first satyagraha in India?
      options: [Champaran, Kheda, Bardoli, Ahmedabad]
      solution: In 1917 he took up the cause of Champaran's peasants, who were forced to grow indigo. Rajkumar Shukla had invited him.
    hi:
      stem: गांधीजी ने भारत में अपना पहला सत्याग्रह कहाँ किया?
      options: [चंपारण, खेड़ा, बारदोली, अहमदाबाद]
      solution: 1917 में उन्होंने नील की खेती के लिए विवश चंपारण के किसानों का साथ दिया। उन्हें राजकुमार शुक्ल ने बुलाया था।
  - id: national-movement-012
    topicId: gandhian-era
    level: easy
    en:
      stem: In which city did the Jallianwala Bagh massacre take place?
      options: [Amritsar, Lahore, Jalandhar, Ludhiana]
      solution: On 13 April 1919, Baisakhi day, General Dyer's troops fired on an unarmed gathering in Amritsar.
    hi:
      stem: जलियाँवाला बाग हत्याकांड किस शहर में हुआ?
      options: [अमृतसर, लाहौर, जालंधर, लुधियाना]
      solution: 13 अप्रैल 1919 को बैसाखी के दिन जनरल डायर के सैनिकों ने अमृतसर में निहत्थी सभा पर गोलियाँ चलाईं।
  - id: national-movement-013
    topicId: gandhian-era
    level: easy
    en:
      stem: Gandhi marched to Dandi to break which law?
      options: [Salt law, Forest law, Arms law, Press law]
      solution: He walked from Sabarmati Ashram and made salt at Dandi on 6 April 1930. This began the Civil Disobedience Movement.
    hi:
      stem: गांधीजी ने कौन-सा कानून तोड़ने के लिए दांडी यात्रा की?
      options: [नमक कानून, वन कानून, शस्त्र कानून, प्रेस कानून]
      solution: साबरमती आश्रम से चलकर उन्होंने 6 अप्रैल 1930 को दांडी में नमक बनाया। इसी से सविनय अवज्ञा आंदोलन शुरू हुआ।
  - id: national-movement-014
    topicId: gandhian-era
    level: easy
    en:
      stem: ‘Do or Die’ was the call of which movement?
      options: [Quit India, Non-Cooperation, Civil Disobedience, Home Rule]
      solution: Gandhi gave the call at Gowalia Tank in Bombay on 8 August 1942. The leaders were arrested the next morning.
    hi:
      stem: ‘करो या मरो’ किस आंदोलन का नारा था?
      options: [भारत छोड़ो, असहयोग, सविनय अवज्ञा, होमरूल]
      solution: गांधीजी ने 8 अगस्त 1942 को बंबई के ग्वालिया टैंक में यह नारा दिया। अगली सुबह नेता गिरफ़्तार कर लिए गए।
  - id: national-movement-015
    topicId: gandhian-era
    level: easy
    en:
      stem: Who was known as the ‘Frontier Gandhi’?
      options: [Khan Abdul Ghaffar Khan, Maulana Abul Kalam Azad, Hakim Ajmal Khan, Saifuddin Kitchlew]
      solution: Ghaffar Khan led the non-violent Khudai Khidmatgars, or Red Shirts, in the North-West Frontier Province.
    hi:
      stem: ‘सीमांत गांधी’ के नाम से कौन प्रसिद्ध हैं?
      options: [खान अब्दुल गफ़्फ़ार खान, मौलाना अबुल कलाम आज़ाद, हकीम अजमल खान, सैफ़ुद्दीन किचलू]
      solution: गफ़्फ़ार खान ने पश्चिमोत्तर सीमा प्रांत में अहिंसक खुदाई खिदमतगार (लाल कुर्ती) संगठन का नेतृत्व किया।
  - id: national-movement-016
    topicId: revolutionaries-and-independence
    level: easy
    en:
      stem: Who said, ‘Give me blood and I will give you freedom’?
      options: [Subhas Chandra Bose, Chandrashekhar Azad, Ram Prasad Bismil, Rash Behari Bose]
      solution: Netaji made this appeal in Burma in 1944 while leading the Indian National Army. ‘Delhi Chalo’ was also his call.
    hi:
      stem: ‘तुम मुझे खून दो, मैं तुम्हें आज़ादी दूँगा’ किसने कहा?
      options: [सुभाष चंद्र बोस, चंद्रशेखर आज़ाद, रामप्रसाद बिस्मिल, रासबिहारी बोस]
      solution: आज़ाद हिंद फ़ौज का नेतृत्व करते हुए नेताजी ने 1944 में बर्मा में यह आह्वान किया। ‘दिल्ली चलो’ भी उन्हीं का नारा था।
  - id: national-movement-017
    topicId: revolutionaries-and-independence
    level: easy
    en:
      stem: Who was hanged along with Bhagat Singh and Sukhdev?
      options: [Rajguru, Khudiram Bose, Udham Singh, Roshan Singh]
      solution: The three were hanged in Lahore on 23 March 1931. The date is observed as Martyrs' Day.
    hi:
      stem: भगत सिंह और सुखदेव के साथ किसे फाँसी दी गई?
      options: [राजगुरु, खुदीराम बोस, ऊधम सिंह, रोशन सिंह]
      solution: तीनों को 23 मार्च 1931 को लाहौर में फाँसी दी गई। यह दिन शहीद दिवस के रूप में मनाया जाता है।
  - id: national-movement-018
    topicId: revolutionaries-and-independence
    level: easy
    en:
      stem: Who was the last Viceroy of British India?
      options: [Lord Mountbatten, Lord Linlithgow, Lord Wavell, Lord Willingdon]
      solution: Mountbatten replaced Wavell in March 1947. He stayed on as Governor-General after independence.
    hi:
      stem: ब्रिटिश भारत का अंतिम वायसराय कौन था?
      options: [लॉर्ड माउंटबेटन, लॉर्ड लिनलिथगो, लॉर्ड वेवेल, लॉर्ड विलिंगडन]
      solution: माउंटबेटन ने मार्च 1947 में वेवेल का स्थान लिया। स्वतंत्रता के बाद भी वह गवर्नर-जनरल रहा।
  - id: national-movement-019
    topicId: revolutionaries-and-independence
    level: easy
    en:
      stem: Which minister led the integration of the princely states with India?
      options: [Vallabhbhai Patel, Rajendra Prasad, Lal Bahadur Shastri, Jagjivan Ram]
      solution: Patel, the ‘Iron Man of India’, headed the Ministry of States. V. P. Menon was his chief aide.
    hi:
      stem: देशी रियासतों के भारत में विलय का नेतृत्व किस मंत्री ने किया?
      options: [वल्लभभाई पटेल, राजेंद्र प्रसाद, लाल बहादुर शास्त्री, जगजीवन राम]
      solution: ‘लौह पुरुष’ पटेल रियासती मंत्रालय के प्रमुख थे। वी. पी. मेनन उनके मुख्य सहयोगी थे।
  - id: national-movement-020
    topicId: revolutionaries-and-independence
    level: easy
    en:
      stem: The Cellular Jail, where many revolutionaries were held, is in which place?
      options: [Andaman Islands, Lakshadweep Islands, Diu Island, Majuli Island]
      solution: Transportation to this Andaman prison was called Kala Pani. V. D. Savarkar was among its prisoners.
    hi:
      stem: सेल्युलर जेल, जहाँ अनेक क्रांतिकारी बंदी रहे, कहाँ है?
      options: [अंडमान द्वीपसमूह, लक्षद्वीप द्वीपसमूह, दीव द्वीप, माजुली द्वीप]
      solution: अंडमान की इस जेल की सज़ा ‘काला पानी’ कहलाती थी। वी. डी. सावरकर भी यहाँ बंदी रहे।
  - id: national-movement-021
    topicId: british-rule-and-revolts
    level: medium
    en:
      stem: Who introduced the Permanent Settlement in Bengal?
      options: [Lord Cornwallis, Warren Hastings, William Bentinck, Robert Clive]
      solution: In 1793 Cornwallis fixed the land revenue for ever and recognised the zamindars as owners of the land.
    hi:
      stem: बंगाल में स्थायी बंदोबस्त किसने लागू किया?
      options: [लॉर्ड कॉर्नवालिस, वॉरेन हेस्टिंग्स, विलियम बेंटिंक, रॉबर्ट क्लाइव]
      solution: कॉर्नवालिस ने 1793 में भू-राजस्व सदा के लिए तय किया और ज़मींदारों को भूमि का स्वामी माना।
  - id: national-movement-022
    topicId: british-rule-and-revolts
    level: medium
    en:
      stem: Who led the revolt of 1857 in Bihar?
      options: [Kunwar Singh, Tatya Tope, Bakht Khan, Khan Bahadur Khan]
      solution: Kunwar Singh, the aged zamindar of Jagdishpur near Ara, led the rebels. Bakht Khan commanded in Delhi.
    hi:
      stem: बिहार में 1857 के विद्रोह का नेतृत्व किसने किया?
      options: [कुँवर सिंह, तात्या टोपे, बख्त खाँ, खान बहादुर खाँ]
      solution: आरा के पास जगदीशपुर के वयोवृद्ध ज़मींदार कुँवर सिंह ने नेतृत्व किया। बख्त खाँ दिल्ली में सेनापति थे।
  - id: national-movement-023
    topicId: british-rule-and-revolts
    level: medium
    en:
      stem: Which victory led to the Company receiving the Diwani of Bengal, Bihar and Orissa?
      options: [Buxar, Wandiwash, Assaye, Porto Novo]
      solution: Hector Munro won at Buxar in 1764. Shah Alam II granted the Diwani, the right to collect revenue, the next year.
    hi:
      stem: किस विजय के परिणामस्वरूप कंपनी को बंगाल, बिहार और उड़ीसा की दीवानी मिली?
      options: [बक्सर, वांडीवाश, असई, पोर्टो नोवो]
      solution: हेक्टर मुनरो 1764 में बक्सर में जीता। अगले वर्ष शाह आलम द्वितीय ने दीवानी यानी राजस्व वसूली का अधिकार दिया।
  - id: national-movement-024
    topicId: british-rule-and-revolts
    level: medium
    en:
      stem: Which tribal leader led the rising called Ulgulan?
      options: [Birsa Munda, Tilka Manjhi, Tirot Sing, Alluri Sitarama Raju]
      solution: Birsa led the Mundas of Chotanagpur against landlords and British rule. His birthday is marked as Janjatiya Gaurav Divas.
    hi:
      stem: ‘उलगुलान’ विद्रोह का नेतृत्व किस आदिवासी नेता ने किया?
      options: [बिरसा मुंडा, तिलका माँझी, तिरोत सिंह, अल्लूरी सीताराम राजू]
      solution: बिरसा ने छोटानागपुर में ज़मींदारों और अंग्रेज़ों के विरुद्ध मुंडाओं का नेतृत्व किया। उनकी जयंती जनजातीय गौरव दिवस है।
  - id: national-movement-025
    topicId: british-rule-and-revolts
    level: medium
    en:
      stem: Which state first accepted Wellesley's Subsidiary Alliance?
      options: [Hyderabad, Mysore, Tanjore, Travancore]
      solution: The Nizam of Hyderabad signed in 1798. An ally had to pay for British troops and accept a Resident at his court.
    hi:
      stem: वेलेज़ली की सहायक संधि सबसे पहले किस राज्य ने स्वीकार की?
      options: [हैदराबाद, मैसूर, तंजौर, त्रावणकोर]
      solution: हैदराबाद के निज़ाम ने 1798 में संधि की। ऐसे राज्य को ब्रिटिश सेना का खर्च उठाना और दरबार में रेज़िडेंट रखना पड़ता था।
  - id: national-movement-026
    topicId: reform-and-early-nationalism
    level: medium
    en:
      stem: Who presided over the first session of the Indian National Congress?
      options: [W. C. Bonnerjee, Dadabhai Naoroji, Badruddin Tyabji, George Yule]
      solution: Bonnerjee presided over 72 delegates in Bombay. Naoroji, Tyabji and Yule presided over the next three sessions.
    hi:
      stem: भारतीय राष्ट्रीय कांग्रेस के पहले अधिवेशन की अध्यक्षता किसने की?
      options: [व्योमेश चंद्र बनर्जी, दादाभाई नौरोजी, बदरुद्दीन तैयबजी, जॉर्ज यूल]
      solution: बनर्जी ने बंबई में 72 प्रतिनिधियों की अध्यक्षता की। अगले तीन अधिवेशनों के अध्यक्ष नौरोजी, तैयबजी और यूल थे।
  - id: national-movement-027
    topicId: reform-and-early-nationalism
    level: medium
    en:
      stem: Who put forward the ‘drain of wealth’ theory?
      options: [Dadabhai Naoroji, Pherozeshah Mehta, Ananda Mohan Bose, Motilal Nehru]
      solution: Naoroji argued that India's wealth flowed to Britain without any return. His main book is Poverty and Un-British Rule in India.
    hi:
      stem: ‘धन के निष्कासन’ का सिद्धांत किसने दिया?
      options: [दादाभाई नौरोजी, फ़िरोज़शाह मेहता, आनंद मोहन बोस, मोतीलाल नेहरू]
      solution: नौरोजी ने बताया कि भारत का धन बिना प्रतिफल ब्रिटेन जा रहा है। उनकी प्रमुख पुस्तक पॉवर्टी एंड अन-ब्रिटिश रूल इन इंडिया है।
  - id: national-movement-028
    topicId: reform-and-early-nationalism
    level: medium
    en:
      stem: At which session did the Congress split into Moderates and Extremists?
      options: [Surat, Calcutta, Banaras, Madras]
      solution: The split came at Surat in 1907. The two groups reunited at Lucknow in 1916.
    hi:
      stem: कांग्रेस किस अधिवेशन में नरम दल और गरम दल में बँट गई?
      options: [सूरत, कलकत्ता, बनारस, मद्रास]
      solution: विभाजन 1907 में सूरत में हुआ। दोनों दल 1916 में लखनऊ में फिर एक हुए।
  - id: national-movement-029
    topicId: reform-and-early-nationalism
    level: medium
    en:
      stem: Who founded the Satyashodhak Samaj?
      options: [Jyotirao Phule, Narayana Guru, Atmaram Pandurang, M. G. Ranade]
      solution: Phule founded it in Pune in 1873 to fight caste oppression. He also wrote Gulamgiri.
    hi:
      stem: सत्यशोधक समाज की स्थापना किसने की?
      options: [ज्योतिराव फुले, नारायण गुरु, आत्माराम पांडुरंग, एम. जी. रानाडे]
      solution: फुले ने जातिगत शोषण के विरुद्ध 1873 में पुणे में इसकी स्थापना की। गुलामगिरी उनकी पुस्तक है।
  - id: national-movement-030
    topicId: reform-and-early-nationalism
    level: medium
    en:
      stem: Whose campaign led to the Hindu Widows' Remarriage Act of 1856?
      options: [Ishwar Chandra Vidyasagar, Dhondo Keshav Karve, Behramji Malabari, Kandukuri Veeresalingam]
      solution: Vidyasagar argued from the scriptures that widows could remarry. Karve and Veeresalingam carried the cause forward later.
    hi:
      stem: 1856 का हिंदू विधवा पुनर्विवाह अधिनियम किसके प्रयासों से बना?
      options: [ईश्वरचंद्र विद्यासागर, धोंडो केशव कर्वे, बहरामजी मालाबारी, कंदुकूरि वीरेशलिंगम]
      solution: विद्यासागर ने शास्त्रों के आधार पर विधवा विवाह को उचित ठहराया। कर्वे और वीरेशलिंगम ने बाद में यह काम आगे बढ़ाया।
  - id: national-movement-031
    topicId: gandhian-era
    level: medium
    en:
      stem: At which session did the Congress adopt Purna Swaraj as its goal?
      options: [Lahore, Karachi, Nagpur, Belgaum]
      solution: The Lahore session of 1929 met under Jawaharlal Nehru. 26 January 1930 was then observed as Independence Day.
    hi:
      stem: कांग्रेस ने किस अधिवेशन में पूर्ण स्वराज को अपना लक्ष्य घोषित किया?
      options: [लाहौर, कराची, नागपुर, बेलगाम]
      solution: 1929 के लाहौर अधिवेशन के अध्यक्ष जवाहरलाल नेहरू थे। इसके बाद 26 जनवरी 1930 को स्वतंत्रता दिवस मनाया गया।
  - id: national-movement-032
    topicId: gandhian-era
    level: medium
    en:
      stem: Why did Indians boycott the Simon Commission?
      options: [It had no Indian member, It proposed a partition, It raised the land revenue, It banned the Congress]
      solution: All seven members were British, although the commission was to decide India's constitutional future. It arrived in 1928.
    hi:
      stem: भारतीयों ने साइमन कमीशन का बहिष्कार क्यों किया?
      options: [उसमें कोई भारतीय नहीं था, उसने विभाजन का प्रस्ताव रखा, उसने भू-राजस्व बढ़ाया, उसने कांग्रेस पर रोक लगाई]
      solution: भारत का संवैधानिक भविष्य तय करने वाले इस आयोग के सातों सदस्य अंग्रेज़ थे। यह 1928 में भारत आया।
  - id: national-movement-033
    topicId: gandhian-era
    level: medium
    en:
      stem: Who founded the Swaraj Party with Motilal Nehru?
      options: [Chittaranjan Das, C. Rajagopalachari, Rajendra Prasad, M. A. Ansari]
      solution: Das and Nehru formed it in 1923 to enter the councils and oppose the government from within. Their opponents were called no-changers.
    hi:
      stem: मोतीलाल नेहरू के साथ स्वराज पार्टी की स्थापना किसने की?
      options: [चित्तरंजन दास, सी. राजगोपालाचारी, राजेंद्र प्रसाद, एम. ए. अंसारी]
      solution: दास और नेहरू ने परिषदों में जाकर सरकार का विरोध करने के लिए 1923 में यह दल बनाया। उनके विरोधी अपरिवर्तनवादी कहलाए।
  - id: national-movement-034
    topicId: gandhian-era
    level: medium
    en:
      stem: The Poona Pact of 1932 concerned the representation of which group?
      options: [Depressed classes, Princely states, Industrial workers, Muslim landholders]
      solution: B. R. Ambedkar agreed to reserved seats in joint electorates in place of separate electorates. Gandhi then ended his fast in Yerwada jail.
    hi:
      stem: 1932 का पूना समझौता किस वर्ग के प्रतिनिधित्व से संबंधित था?
      options: [दलित वर्ग, देशी रियासतें, औद्योगिक मज़दूर, मुस्लिम ज़मींदार]
      solution: डॉ. आंबेडकर पृथक निर्वाचन के बदले संयुक्त निर्वाचन में आरक्षित सीटों पर सहमत हुए। तब गांधीजी ने यरवदा जेल में अनशन तोड़ा।
  - id: national-movement-035
    topicId: gandhian-era
    level: medium
    en:
      stem: Which law of 1919 allowed political suspects to be jailed without trial?
      options: [Rowlatt Act, Vernacular Press Act, Indian Arms Act, Ilbert Bill]
      solution: Indians called the Rowlatt Act the Black Act. Gandhi opposed it with a countrywide hartal in April 1919.
    hi:
      stem: 1919 के किस कानून से राजनीतिक संदिग्धों को बिना मुकदमे जेल में रखा जा सकता था?
      options: [रॉलेट एक्ट, वर्नाक्युलर प्रेस एक्ट, इंडियन आर्म्स एक्ट, इल्बर्ट बिल]
      solution: भारतीयों ने रॉलेट एक्ट को काला कानून कहा। गांधीजी ने अप्रैल 1919 में देशव्यापी हड़ताल से इसका विरोध किया।
  - id: national-movement-036
    topicId: revolutionaries-and-independence
    level: medium
    en:
      stem: Who led the raid on the Chittagong armoury?
      options: [Surya Sen, Bagha Jatin, Barindra Ghosh, Prafulla Chaki]
      solution: Surya Sen, a teacher known as Masterda, led the raid in April 1930. His group called itself the Indian Republican Army.
    hi:
      stem: चटगाँव शस्त्रागार पर धावे का नेतृत्व किसने किया?
      options: [सूर्य सेन, बाघा जतिन, बारींद्र घोष, प्रफुल्ल चाकी]
      solution: ‘मास्टर दा’ कहलाने वाले शिक्षक सूर्य सेन ने अप्रैल 1930 में यह धावा बोला। उनके दल का नाम इंडियन रिपब्लिकन आर्मी था।
  - id: national-movement-037
    topicId: revolutionaries-and-independence
    level: medium
    en:
      stem: In which city did the Ghadar Party have its headquarters?
      options: [San Francisco, Vancouver, Berlin, Constantinople]
      solution: The party was formed in 1913 and worked from Yugantar Ashram in San Francisco. Sohan Singh Bhakna and Lala Har Dayal led it.
    hi:
      stem: गदर पार्टी का मुख्यालय किस शहर में था?
      options: [सैन फ़्रांसिस्को, वैंकूवर, बर्लिन, कुस्तुंतुनिया]
      solution: 1913 में बनी यह पार्टी सैन फ़्रांसिस्को के युगांतर आश्रम से चलती थी। सोहन सिंह भकना और लाला हरदयाल इसके नेता थे।
  - id: national-movement-038
    topicId: revolutionaries-and-independence
    level: medium
    en:
      stem: Who joined Bhagat Singh in throwing bombs in the Central Legislative Assembly?
      options: [Batukeshwar Dutt, Ashfaqulla Khan, Rajendra Nath Lahiri, Sachindra Sanyal]
      solution: The two acted on 8 April 1929 against the Public Safety and Trade Disputes Bills, and gave themselves up.
    hi:
      stem: केंद्रीय विधानसभा में बम फेंकते समय भगत सिंह के साथ कौन थे?
      options: [बटुकेश्वर दत्त, अशफ़ाक़उल्ला खाँ, राजेंद्रनाथ लाहिड़ी, शचींद्र सान्याल]
      solution: दोनों ने 8 अप्रैल 1929 को पब्लिक सेफ़्टी बिल और ट्रेड डिस्प्यूट्स बिल के विरोध में बम फेंके और गिरफ़्तारी दी।
  - id: national-movement-039
    topicId: revolutionaries-and-independence
    level: medium
    en:
      stem: Who was the British Prime Minister when India became independent?
      options: [Clement Attlee, Winston Churchill, Ramsay MacDonald, Anthony Eden]
      solution: Attlee's Labour government came to power in 1945 and passed the Indian Independence Act.
    hi:
      stem: भारत की स्वतंत्रता के समय ब्रिटेन का प्रधानमंत्री कौन था?
      options: [क्लीमेंट एटली, विंस्टन चर्चिल, रैम्ज़े मैकडोनाल्ड, एंथनी ईडन]
      solution: एटली की लेबर सरकार 1945 में सत्ता में आई और उसने भारतीय स्वतंत्रता अधिनियम पारित कराया।
  - id: national-movement-040
    topicId: revolutionaries-and-independence
    level: medium
    en:
      stem: Whom did Udham Singh shoot dead in London in 1940?
      options: [Michael O'Dwyer, Reginald Dyer, Curzon Wyllie, Douglas Kingsford]
      solution: O'Dwyer had been Lieutenant Governor of Punjab in 1919. General Dyer, who ordered the firing that year, had died in 1927.
    hi:
      stem: ऊधम सिंह ने 1940 में लंदन में किसे गोली मारी?
      options: [माइकल ओ’ड्वायर, रेजिनाल्ड डायर, कर्ज़न वायली, डगलस किंग्सफ़ोर्ड]
      solution: ओ’ड्वायर 1919 में पंजाब का लेफ़्टिनेंट गवर्नर था। उस वर्ष गोली चलवाने वाला जनरल डायर 1927 में मर चुका था।
  - id: national-movement-041
    topicId: british-rule-and-revolts
    level: hard
    en:
      stem: Which Act set up the Board of Control to supervise the Company's political affairs?
      options: [Pitt's India Act, Regulating Act, Indian Councils Act, Act of Settlement]
      solution: Pitt's India Act of 1784 created dual control. The Board handled political matters and the Court of Directors kept commerce.
    hi:
      stem: कंपनी के राजनीतिक मामलों की देखरेख के लिए नियंत्रण बोर्ड किस अधिनियम से बना?
      options: [पिट्स इंडिया एक्ट, रेग्युलेटिंग एक्ट, इंडियन काउंसिल्स एक्ट, एक्ट ऑफ़ सेटलमेंट]
      solution: 1784 के पिट्स इंडिया एक्ट से दोहरा नियंत्रण बना। राजनीतिक मामले बोर्ड के पास और व्यापार निदेशक मंडल के पास रहा।
  - id: national-movement-042
    topicId: british-rule-and-revolts
    level: hard
    en:
      stem: Which treaty ended the First Anglo-Maratha War?
      options: [Treaty of Salbai, Treaty of Bassein, Treaty of Surat, Treaty of Mangalore]
      solution: The Treaty of Salbai of 1782 gave twenty years of peace. The Treaty of Bassein led to the second war.
    hi:
      stem: प्रथम आंग्ल-मराठा युद्ध किस संधि से समाप्त हुआ?
      options: [सालबाई की संधि, बसीन की संधि, सूरत की संधि, मंगलौर की संधि]
      solution: 1782 की सालबाई की संधि से बीस वर्ष शांति रही। बसीन की संधि दूसरे युद्ध का कारण बनी।
  - id: national-movement-043
    topicId: british-rule-and-revolts
    level: hard
    en:
      stem: Which document is called the Magna Carta of English education in India?
      options: [Wood's Despatch, Macaulay's Minute, Hunter Report, Sadler Report]
      solution: Wood's Despatch of 1854 planned education from primary school to university. Universities opened in Calcutta, Bombay and Madras soon afterwards.
    hi:
      stem: किस दस्तावेज़ को भारत में अंग्रेज़ी शिक्षा का मैग्ना कार्टा कहा जाता है?
      options: [वुड का घोषणापत्र, मैकाले का स्मरणपत्र, हंटर रिपोर्ट, सैडलर रिपोर्ट]
      solution: 1854 के वुड के घोषणापत्र में प्राथमिक से विश्वविद्यालय तक की योजना थी। इसके बाद कलकत्ता, बंबई और मद्रास में विश्वविद्यालय खुले।
  - id: national-movement-044
    topicId: british-rule-and-revolts
    level: hard
    en:
      stem: Digambar Biswas and Bishnu Charan Biswas led which uprising?
      options: [Indigo revolt, Sanyasi revolt, Deccan riots, Faraizi movement]
      solution: They led the peasants of Nadia against European planters in 1859. The play Nil Darpan portrays the peasants' suffering.
    hi:
      stem: दिगंबर विश्वास और विष्णुचरण विश्वास ने किस विद्रोह का नेतृत्व किया?
      options: [नील विद्रोह, संन्यासी विद्रोह, दक्कन विद्रोह, फ़रायज़ी आंदोलन]
      solution: उन्होंने 1859 में यूरोपीय बागान मालिकों के विरुद्ध नदिया के किसानों का नेतृत्व किया। नील दर्पण नाटक में इन किसानों की पीड़ा है।
  - id: national-movement-045
    topicId: british-rule-and-revolts
    level: hard
    en:
      stem: Which Charter Act made the Governor-General of Bengal the Governor-General of India?
      options: [Act of 1833, Act of 1793, Act of 1813, Act of 1853]
      solution: William Bentinck was the first to hold the new title. The same Act ended the Company's trading business.
    hi:
      stem: किस चार्टर अधिनियम ने बंगाल के गवर्नर-जनरल को भारत का गवर्नर-जनरल बनाया?
      options: [1833 का अधिनियम, 1793 का अधिनियम, 1813 का अधिनियम, 1853 का अधिनियम]
      solution: नया पदनाम सबसे पहले विलियम बेंटिंक को मिला। इसी अधिनियम ने कंपनी का व्यापारिक कार्य समाप्त किया।
  - id: national-movement-046
    topicId: reform-and-early-nationalism
    level: hard
    en:
      stem: What did the Ilbert Bill propose?
      options: [Trial of Europeans by Indian judges, Censorship of Indian-language papers, A lower age limit for the civil service, Licences for Indians to carry arms]
      solution: The bill of 1883, under Lord Ripon, would have let Indian district judges try Europeans. European protests forced the government to weaken it.
    hi:
      stem: इल्बर्ट बिल में क्या प्रस्ताव था?
      options: [भारतीय जजों द्वारा यूरोपीयों की सुनवाई, भारतीय भाषाओं के अखबारों पर सेंसरशिप, सिविल सेवा परीक्षा की आयु सीमा में कटौती, भारतीयों के लिए हथियार का लाइसेंस]
      solution: लॉर्ड रिपन के समय 1883 का यह विधेयक भारतीय ज़िला जजों को यूरोपीयों के मुकदमे सुनने का अधिकार देता था। यूरोपीयों के विरोध से इसे कमज़ोर करना पड़ा।
  - id: national-movement-047
    topicId: reform-and-early-nationalism
    level: hard
    en:
      stem: Who founded the Servants of India Society?
      options: [Gopal Krishna Gokhale, Mahadev Govind Ranade, Surendranath Banerjea, Madan Mohan Malaviya]
      solution: Gokhale founded it in Pune in 1905 to train full-time public workers. Gandhi regarded him as his political guru.
    hi:
      stem: सर्वेंट्स ऑफ़ इंडिया सोसाइटी की स्थापना किसने की?
      options: [गोपाल कृष्ण गोखले, महादेव गोविंद रानाडे, सुरेंद्रनाथ बनर्जी, मदन मोहन मालवीय]
      solution: गोखले ने पूर्णकालिक देशसेवक तैयार करने के लिए 1905 में पुणे में इसे बनाया। गांधीजी उन्हें अपना राजनीतिक गुरु मानते थे।
  - id: national-movement-048
    topicId: reform-and-early-nationalism
    level: hard
    en:
      stem: Which teacher of Hindu College inspired the Young Bengal movement?
      options: [Henry Derozio, Alexander Duff, William Carey, John Bethune]
      solution: Derozio urged his students to question custom by reason. The college removed him in 1831 for his views.
    hi:
      stem: हिंदू कॉलेज के किस शिक्षक ने यंग बंगाल आंदोलन को प्रेरित किया?
      options: [हेनरी डेरोज़ियो, अलेक्ज़ेंडर डफ़, विलियम कैरी, जॉन बेथ्यून]
      solution: डेरोज़ियो ने छात्रों को रूढ़ियों को तर्क से परखना सिखाया। इन विचारों के कारण 1831 में उन्हें कॉलेज से हटाया गया।
  - id: national-movement-049
    topicId: reform-and-early-nationalism
    level: hard
    en:
      stem: Which reforms first gave Muslims separate electorates?
      options: [Morley-Minto reforms, Montagu-Chelmsford reforms, Ripon's local reforms, Lansdowne's council reforms]
      solution: The Indian Councils Act of 1909 created them. The Act of 1919 extended the system to Sikhs and others.
    hi:
      stem: मुसलमानों को पृथक निर्वाचन मंडल सबसे पहले किन सुधारों से मिला?
      options: [मॉर्ले-मिंटो सुधार, मॉन्टेग्यू-चेम्सफ़ोर्ड सुधार, रिपन के स्थानीय सुधार, लैंसडाउन के परिषद सुधार]
      solution: यह व्यवस्था 1909 के भारत परिषद अधिनियम से आई। 1919 के अधिनियम ने इसे सिखों और अन्य समुदायों तक बढ़ाया।
  - id: national-movement-050
    topicId: reform-and-early-nationalism
    level: hard
    en:
      stem: Who opened the Sharada Sadan to shelter and educate widows?
      options: [Pandita Ramabai, Savitribai Phule, Tarabai Shinde, Kadambini Ganguly]
      solution: Ramabai opened it in Bombay in 1889 and later moved it to Pune. She also founded the Arya Mahila Samaj.
    hi:
      stem: विधवाओं के आश्रय और शिक्षा के लिए शारदा सदन किसने खोला?
      options: [पंडिता रमाबाई, सावित्रीबाई फुले, ताराबाई शिंदे, कादंबिनी गांगुली]
      solution: रमाबाई ने इसे 1889 में बंबई में खोला और बाद में पुणे ले गईं। आर्य महिला समाज भी उन्होंने बनाया।
  - id: national-movement-051
    topicId: gandhian-era
    level: hard
    en:
      stem: Who presided over the Belgaum session of the Congress in 1924?
      options: [Mahatma Gandhi, Sarojini Naidu, Muhammad Ali, Srinivasa Iyengar]
      solution: The Belgaum session of 1924 was the only one that Gandhi presided over. Sarojini Naidu followed him the next year.
    hi:
      stem: 1924 में कांग्रेस के बेलगाम अधिवेशन के अध्यक्ष कौन थे?
      options: [महात्मा गांधी, सरोजिनी नायडू, मुहम्मद अली, श्रीनिवास अयंगार]
      solution: गांधीजी ने केवल 1924 के बेलगाम अधिवेशन की अध्यक्षता की। अगले वर्ष सरोजिनी नायडू अध्यक्ष बनीं।
  - id: national-movement-052
    topicId: gandhian-era
    level: hard
    en:
      stem: Who led the salt march from Tiruchirappalli to Vedaranyam?
      options: [C. Rajagopalachari, T. Prakasam, K. Kelappan, V. O. Chidambaram Pillai]
      solution: Rajagopalachari led it in April 1930. Kelappan led a similar march in Malabar, from Calicut to Payyanur.
    hi:
      stem: तिरुचिरापल्ली से वेदारण्यम तक नमक यात्रा का नेतृत्व किसने किया?
      options: [सी. राजगोपालाचारी, टी. प्रकाशम, के. केलप्पन, वी. ओ. चिदंबरम पिल्लै]
      solution: राजगोपालाचारी ने अप्रैल 1930 में यह यात्रा की। केलप्पन ने मालाबार में कालीकट से पय्यन्नूर तक ऐसी ही यात्रा की।
  - id: national-movement-053
    topicId: gandhian-era
    level: hard
    en:
      stem: Whom did Gandhi choose as the first satyagrahi of the Individual Satyagraha?
      options: [Vinoba Bhave, Jawaharlal Nehru, Mahadev Desai, J. B. Kripalani]
      solution: Vinoba began it at Pavnar in October 1940 to assert the right to speak against the war. Nehru was chosen second.
    hi:
      stem: गांधीजी ने व्यक्तिगत सत्याग्रह का पहला सत्याग्रही किसे चुना?
      options: [विनोबा भावे, जवाहरलाल नेहरू, महादेव देसाई, जे. बी. कृपलानी]
      solution: विनोबा ने युद्ध के विरुद्ध बोलने के अधिकार के लिए अक्टूबर 1940 में पवनार से इसे शुरू किया। दूसरे सत्याग्रही नेहरू थे।
  - id: national-movement-054
    topicId: gandhian-era
    level: hard
    en:
      stem: Who ran the secret Congress Radio in 1942?
      options: [Usha Mehta, Sucheta Kripalani, Matangini Hazra, Kanaklata Barua]
      solution: Usha Mehta and her friends broadcast from changing locations in Bombay until the police found them in November that year.
    hi:
      stem: 1942 में गुप्त कांग्रेस रेडियो का संचालन किसने किया?
      options: [उषा मेहता, सुचेता कृपलानी, मातंगिनी हाज़रा, कनकलता बरुआ]
      solution: उषा मेहता और उनके साथी बंबई में जगह बदल-बदलकर प्रसारण करते रहे। उसी वर्ष नवंबर में पुलिस ने उन्हें पकड़ लिया।
  - id: national-movement-055
    topicId: gandhian-era
    level: hard
    en:
      stem: What did the Vaikom Satyagraha demand?
      options: [Open roads around a temple for all castes, Lower land revenue after a failed harvest, Higher wages for workers in the cotton mills, Grazing rights in the reserved forests]
      solution: It began in Travancore in 1924 against the ban on lower castes using the temple roads. Periyar took part and Gandhi visited.
    hi:
      stem: वायकोम सत्याग्रह की माँग क्या थी?
      options: [मंदिर के मार्ग सभी जातियों के लिए खुलें, फ़सल खराब होने पर भू-राजस्व घटाया जाए, सूती मिलों के मज़दूरों का वेतन बढ़ाया जाए, आरक्षित वनों में चराई का अधिकार मिले]
      solution: यह 1924 में त्रावणकोर में मंदिर के मार्गों पर वंचित जातियों के चलने की रोक के विरुद्ध शुरू हुआ। पेरियार इसमें शामिल हुए और गांधीजी भी वहाँ गए।
  - id: national-movement-056
    topicId: revolutionaries-and-independence
    level: hard
    en:
      stem: Who founded India House in London?
      options: [Shyamji Krishna Varma, Virendranath Chattopadhyaya, Madan Lal Dhingra, Taraknath Das]
      solution: He opened this hostel for Indian students in 1905, and it became a centre of revolutionaries. He also edited The Indian Sociologist.
    hi:
      stem: लंदन में इंडिया हाउस की स्थापना किसने की?
      options: [श्यामजी कृष्ण वर्मा, वीरेंद्रनाथ चट्टोपाध्याय, मदनलाल ढींगरा, तारकनाथ दास]
      solution: उन्होंने 1905 में भारतीय छात्रों के लिए यह छात्रावास खोला, जो क्रांतिकारियों का केंद्र बना। वे इंडियन सोशियोलॉजिस्ट के संपादक भी थे।
  - id: national-movement-057
    topicId: revolutionaries-and-independence
    level: hard
    en:
      stem: On which naval establishment did the ratings' revolt of February 1946 begin?
      options: [HMIS Talwar, HMIS Hindustan, HMIS Bahadur, HMIS Chamak]
      solution: Ratings of the signals school Talwar in Bombay struck over bad food and racial insults. The revolt then spread to Karachi.
    hi:
      stem: फ़रवरी 1946 का नौसैनिक विद्रोह किस नौसैनिक प्रतिष्ठान से शुरू हुआ?
      options: [एचएमआईएस तलवार, एचएमआईएस हिंदुस्तान, एचएमआईएस बहादुर, एचएमआईएस चमक]
      solution: बंबई के सिग्नल स्कूल तलवार के नौसैनिकों ने खराब भोजन और नस्ली अपमान के विरुद्ध हड़ताल की। फिर विद्रोह कराची तक फैला।
  - id: national-movement-058
    topicId: revolutionaries-and-independence
    level: hard
    en:
      stem: Who was the Congress President on 15 August 1947?
      options: [J. B. Kripalani, Abul Kalam Azad, Jawaharlal Nehru, Pattabhi Sitaramayya]
      solution: Kripalani presided over the Meerut session of 1946 and held office until November 1947. Azad had led the party through the war years.
    hi:
      stem: 15 अगस्त 1947 को कांग्रेस के अध्यक्ष कौन थे?
      options: [जे. बी. कृपलानी, अबुल कलाम आज़ाद, जवाहरलाल नेहरू, पट्टाभि सीतारमैया]
      solution: कृपलानी 1946 के मेरठ अधिवेशन के अध्यक्ष थे और नवंबर 1947 तक पद पर रहे। युद्ध के वर्षों में आज़ाद अध्यक्ष थे।
  - id: national-movement-059
    topicId: revolutionaries-and-independence
    level: hard
    en:
      stem: Which revolutionary died in Lahore jail in 1929 after a hunger strike of 63 days?
      options: [Jatindra Nath Das, Bhagwati Charan Vohra, Kartar Singh Sarabha, Mahavir Singh]
      solution: Jatin Das fasted for humane treatment of political prisoners. Huge crowds joined his funeral in Calcutta.
    hi:
      stem: 1929 में लाहौर जेल में 63 दिन की भूख हड़ताल के बाद किस क्रांतिकारी की मृत्यु हुई?
      options: [जतींद्रनाथ दास, भगवतीचरण वोहरा, करतार सिंह सराभा, महावीर सिंह]
      solution: जतिन दास ने राजनीतिक बंदियों से मानवीय व्यवहार के लिए अनशन किया। कलकत्ता में उनकी अंतिम यात्रा में विशाल जनसमूह उमड़ा।
  - id: national-movement-060
    topicId: revolutionaries-and-independence
    level: hard
    en:
      stem: Who was NOT a member of the Cabinet Mission of 1946?
      options: [Leo Amery, Pethick-Lawrence, Stafford Cripps, A. V. Alexander]
      solution: Pethick-Lawrence led the mission, with Cripps and Alexander. Amery had been Secretary of State for India during the war.
    hi:
      stem: इनमें से कौन 1946 के कैबिनेट मिशन का सदस्य नहीं था?
      options: [लियो एमरी, पेथिक-लॉरेंस, स्टैफ़र्ड क्रिप्स, ए. वी. अलेक्ज़ेंडर]
      solution: मिशन के अध्यक्ष पेथिक-लॉरेंस और अन्य सदस्य क्रिप्स व अलेक्ज़ेंडर थे। एमरी युद्ध के समय भारत सचिव था।
  - id: national-movement-061
    topicId: british-rule-and-revolts
    level: advanced
    en:
      stem: |-
        Arrange these British annexations from earliest to latest.
        1. Punjab
        2. Awadh
        3. Sindh
        4. Upper Burma
      options: ["3, 1, 2, 4", "1, 3, 2, 4", "3, 2, 1, 4", "1, 3, 4, 2"]
      solution: Sindh was annexed in 1843, Punjab in 1849, Awadh in 1856 and Upper Burma in 1886.
    hi:
      stem: |-
        अंग्रेज़ों द्वारा इन क्षेत्रों के विलय को कालक्रम में रखिए।
        1. पंजाब
        2. अवध
        3. सिंध
        4. ऊपरी बर्मा
      options: ["3, 1, 2, 4", "1, 3, 2, 4", "3, 2, 1, 4", "1, 3, 4, 2"]
      solution: सिंध 1843 में, पंजाब 1849 में, अवध 1856 में और ऊपरी बर्मा 1886 में मिलाया गया।
  - id: national-movement-062
    topicId: british-rule-and-revolts
    level: advanced
    en:
      stem: |-
        Which of these statements on the ryotwari system is or are correct?
        1. Revenue was settled with the village as a whole.
        2. Thomas Munro extended it in the Madras Presidency.
        3. The revenue demand could never be revised.
      options: [2 only, 1 and 2 only, 2 and 3 only, 3 only]
      solution: Munro's system settled with each cultivator and was revised from time to time. Settlement with the whole village was the mahalwari system.
    hi:
      stem: |-
        रैयतवाड़ी व्यवस्था के बारे में कौन-सा/से कथन सही है/हैं?
        1. राजस्व पूरे गाँव के साथ सामूहिक रूप से तय होता था।
        2. टॉमस मुनरो ने इसे मद्रास प्रेसीडेंसी में फैलाया।
        3. राजस्व की दर कभी बदली नहीं जा सकती थी।
      options: [केवल 2, केवल 1 और 2, केवल 2 और 3, केवल 3]
      solution: मुनरो की व्यवस्था में हर किसान से अलग बंदोबस्त होता था और दर समय-समय पर बदलती थी। पूरे गाँव से बंदोबस्त महालवाड़ी में होता था।
  - id: national-movement-063
    topicId: british-rule-and-revolts
    level: advanced
    en:
      stem: |-
        Match each uprising with its leader.
        Uprisings: 1. Paika, 2. Santhal, 3. Kuka
        Leaders: a. Ram Singh, b. Bakshi Jagabandhu, c. Sidhu and Kanhu
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: Jagabandhu led the Paikas of Odisha in 1817, and Sidhu and Kanhu the Santhals in 1855. Ram Singh led the Kukas, or Namdharis, of Punjab.
    hi:
      stem: |-
        विद्रोहों को उनके नेता से सुमेलित कीजिए।
        विद्रोह: 1. पाइका, 2. संथाल, 3. कूका
        नेता: a. राम सिंह, b. बक्शी जगबंधु, c. सिद्धू और कान्हू
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-a, 2-c, 3-b", "1-a, 2-b, 3-c"]
      solution: जगबंधु ने 1817 में ओडिशा के पाइकों का और सिद्धू-कान्हू ने 1855 में संथालों का नेतृत्व किया। राम सिंह पंजाब के कूका (नामधारी) आंदोलन के नेता थे।
  - id: national-movement-064
    topicId: british-rule-and-revolts
    level: advanced
    en:
      stem: Which settlement is NOT correctly matched with the European power that held it?
      options: [Chinsurah – Danish, Chandernagore – French, Daman – Portuguese, Pulicat – Dutch]
      solution: Chinsurah on the Hooghly was Dutch. The Danes held Serampore and Tranquebar.
    hi:
      stem: कौन-सी बस्ती उस पर अधिकार रखने वाली यूरोपीय शक्ति से सुमेलित नहीं है?
      options: [चिनसुरा – डेनिश, चंद्रनगर – फ़्रांसीसी, दमन – पुर्तगाली, पुलिकट – डच]
      solution: हुगली के तट पर चिनसुरा डचों की बस्ती थी। डेनमार्क के पास श्रीरामपुर और ट्रांकेबार थे।
  - id: national-movement-065
    topicId: british-rule-and-revolts
    level: advanced
    en:
      stem: |-
        Which of these belong to Lord Lytton's term as Viceroy?
        1. Vernacular Press Act
        2. First Factory Act
        3. Second Anglo-Afghan War
      options: [1 and 3 only, 1 and 2 only, 2 and 3 only, "1, 2 and 3"]
      solution: The press law and the start of the Afghan war both date from 1878, under Lytton. The first Factory Act came in 1881, under Ripon.
    hi:
      stem: |-
        वायसराय लॉर्ड लिटन के कार्यकाल से इनमें से कौन-से संबंधित हैं?
        1. वर्नाक्युलर प्रेस एक्ट
        2. प्रथम कारखाना अधिनियम
        3. द्वितीय आंग्ल-अफ़गान युद्ध
      options: [केवल 1 और 3, केवल 1 और 2, केवल 2 और 3, "1, 2 और 3"]
      solution: प्रेस कानून और अफ़गान युद्ध का आरंभ, दोनों लिटन के समय 1878 के हैं। प्रथम कारखाना अधिनियम 1881 में रिपन के समय बना।
  - id: national-movement-066
    topicId: reform-and-early-nationalism
    level: advanced
    en:
      stem: |-
        Match each paper with the leader who ran it.
        Papers: 1. Al-Hilal, 2. Commonweal, 3. The Bengalee
        Leaders: a. Surendranath Banerjea, b. Annie Besant, c. Abul Kalam Azad
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: Azad published Al-Hilal in Urdu, and Besant used Commonweal for Home Rule. Banerjea edited The Bengalee for about forty years.
    hi:
      stem: |-
        पत्रों को उन्हें चलाने वाले नेता से सुमेलित कीजिए।
        पत्र: 1. अल-हिलाल, 2. कॉमनवील, 3. द बंगाली
        नेता: a. सुरेंद्रनाथ बनर्जी, b. एनी बेसेंट, c. अबुल कलाम आज़ाद
      options: ["1-c, 2-b, 3-a", "1-c, 2-a, 3-b", "1-b, 2-a, 3-c", "1-a, 2-b, 3-c"]
      solution: आज़ाद ने उर्दू में अल-हिलाल और बेसेंट ने होमरूल के प्रचार के लिए कॉमनवील निकाला। बनर्जी लगभग चालीस वर्ष द बंगाली के संपादक रहे।
  - id: national-movement-067
    topicId: reform-and-early-nationalism
    level: advanced
    en:
      stem: |-
        Arrange these bodies in the order of their founding.
        1. Ramakrishna Mission
        2. Prarthana Samaj
        3. All India Muslim League
        4. Indian Association
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1"]
      solution: The Prarthana Samaj dates from 1867, the Indian Association from 1876, the Ramakrishna Mission from 1897 and the League from 1906.
    hi:
      stem: |-
        इन संस्थाओं को स्थापना के क्रम में रखिए।
        1. रामकृष्ण मिशन
        2. प्रार्थना समाज
        3. अखिल भारतीय मुस्लिम लीग
        4. इंडियन एसोसिएशन
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "2, 1, 4, 3", "4, 2, 3, 1"]
      solution: प्रार्थना समाज 1867 में, इंडियन एसोसिएशन 1876 में, रामकृष्ण मिशन 1897 में और लीग 1906 में बनी।
  - id: national-movement-068
    topicId: reform-and-early-nationalism
    level: advanced
    en:
      stem: |-
        Which of these statements on the Home Rule movement is or are correct?
        1. It sought self-government within the British Empire.
        2. Tilak and Annie Besant ran a single joint league.
        3. It began after the First World War ended.
      options: [1 only, 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: The aim was self-government within the Empire. Tilak and Besant set up two separate leagues in 1916, during the war.
    hi:
      stem: |-
        होमरूल आंदोलन के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसका लक्ष्य ब्रिटिश साम्राज्य के भीतर स्वशासन था।
        2. तिलक और एनी बेसेंट ने एक ही संयुक्त लीग चलाई।
        3. यह प्रथम विश्व युद्ध समाप्त होने के बाद शुरू हुआ।
      options: [केवल 1, केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: लक्ष्य साम्राज्य के भीतर स्वशासन था। तिलक और बेसेंट ने युद्ध के दौरान 1916 में दो अलग-अलग लीग बनाईं।
  - id: national-movement-069
    topicId: reform-and-early-nationalism
    level: advanced
    en:
      stem: Which movement or body is NOT correctly matched with its leader?
      options: [Deva Samaj – Atmaram Pandurang, Self-Respect Movement – Periyar, Aligarh Movement – Syed Ahmad Khan, Tattvabodhini Sabha – Debendranath Tagore]
      solution: Shiv Narayan Agnihotri founded the Deva Samaj in Lahore. Atmaram Pandurang founded the Prarthana Samaj in Bombay.
    hi:
      stem: कौन-सा आंदोलन या संगठन अपने नेता से सुमेलित नहीं है?
      options: [देव समाज – आत्माराम पांडुरंग, आत्मसम्मान आंदोलन – पेरियार, अलीगढ़ आंदोलन – सैयद अहमद खाँ, तत्त्वबोधिनी सभा – देवेंद्रनाथ ठाकुर]
      solution: देव समाज शिवनारायण अग्निहोत्री ने लाहौर में बनाया। आत्माराम पांडुरंग ने बंबई में प्रार्थना समाज की स्थापना की थी।
  - id: national-movement-070
    topicId: reform-and-early-nationalism
    level: advanced
    en:
      stem: |-
        Which of these were features of the Swadeshi movement in Bengal?
        1. Founding of national schools and colleges
        2. Tying of rakhis as a sign of unity
        3. Opening of Indian-owned mills and banks
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: The movement built as well as boycotted. The National Council of Education and many Indian firms arose, and Tagore led the rakhi ceremony.
    hi:
      stem: |-
        इनमें से कौन-सी बंगाल के स्वदेशी आंदोलन की विशेषताएँ थीं?
        1. राष्ट्रीय स्कूलों और कॉलेजों की स्थापना
        2. एकता के प्रतीक के रूप में राखी बाँधना
        3. भारतीय स्वामित्व वाली मिलें और बैंक खोलना
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: आंदोलन में बहिष्कार के साथ रचनात्मक कार्य भी हुए। राष्ट्रीय शिक्षा परिषद और कई भारतीय उद्यम बने तथा टैगोर ने राखी उत्सव की अगुआई की।
  - id: national-movement-071
    topicId: gandhian-era
    level: advanced
    en:
      stem: |-
        Arrange these events from earliest to latest.
        1. Gandhi-Irwin Pact
        2. Nehru Report
        3. Communal Award
        4. Second Round Table Conference
      options: ["2, 1, 4, 3", "2, 4, 1, 3", "2, 4, 3, 1", "2, 1, 3, 4"]
      solution: The Nehru Report came in 1928. The pact of March 1931 took Gandhi to the conference that September, and the Award followed in 1932.
    hi:
      stem: |-
        इन घटनाओं को कालक्रम में रखिए।
        1. गांधी-इरविन समझौता
        2. नेहरू रिपोर्ट
        3. सांप्रदायिक पंचाट
        4. द्वितीय गोलमेज़ सम्मेलन
      options: ["2, 1, 4, 3", "2, 4, 1, 3", "2, 4, 3, 1", "2, 1, 3, 4"]
      solution: नेहरू रिपोर्ट 1928 में आई। मार्च 1931 के समझौते के बाद गांधीजी सितंबर में सम्मेलन में गए और पंचाट 1932 में आया।
  - id: national-movement-072
    topicId: gandhian-era
    level: advanced
    en:
      stem: |-
        Which of these did the Government of India Act of 1935 provide for?
        1. Dyarchy in the provinces
        2. A Federal Court
        3. An all-India federation
      options: [2 and 3 only, 1 and 2 only, 1 and 3 only, "1, 2 and 3"]
      solution: The Act replaced provincial dyarchy with provincial autonomy. The Federal Court opened in 1937, but the federation never came into being.
    hi:
      stem: |-
        1935 के भारत शासन अधिनियम में इनमें से किनका प्रावधान था?
        1. प्रांतों में द्वैध शासन
        2. संघीय न्यायालय
        3. अखिल भारतीय संघ
      options: [केवल 2 और 3, केवल 1 और 2, केवल 1 और 3, "1, 2 और 3"]
      solution: अधिनियम ने प्रांतों में द्वैध शासन हटाकर स्वायत्तता दी। संघीय न्यायालय 1937 में बना, पर संघ कभी अस्तित्व में नहीं आया।
  - id: national-movement-073
    topicId: gandhian-era
    level: advanced
    en:
      stem: |-
        Assertion (A): The Congress ministries in the provinces resigned in 1939.
        Reason (R): The Viceroy took India into the war without consulting Indian leaders.
      options: [Both are true and R explains A, Both are true but R does not explain A, A is true but R is false, A is false but R is true]
      solution: Lord Linlithgow declared India at war on his own authority and offered no promise of freedom. The ministries resigned in protest.
    hi:
      stem: |-
        अभिकथन (A): 1939 में प्रांतों के कांग्रेस मंत्रिमंडलों ने त्यागपत्र दे दिया।
        कारण (R): वायसराय ने भारतीय नेताओं से पूछे बिना भारत को युद्ध में शामिल कर दिया।
      options: [दोनों सही हैं और R से A की व्याख्या होती है, दोनों सही हैं पर R से A की व्याख्या नहीं होती, A सही है पर R गलत है, A गलत है पर R सही है]
      solution: लॉर्ड लिनलिथगो ने एकतरफ़ा युद्ध की घोषणा की और स्वतंत्रता का कोई वचन नहीं दिया। मंत्रिमंडलों ने इसी के विरोध में त्यागपत्र दिया।
  - id: national-movement-074
    topicId: gandhian-era
    level: advanced
    en:
      stem: |-
        Which of these statements on the Non-Cooperation Movement is or are correct?
        1. It urged Indians to contest the council elections.
        2. It called for armed resistance.
        3. It took up the Khilafat demand.
      options: [3 only, 1 only, 1 and 3 only, 2 and 3 only]
      solution: The movement joined the Khilafat cause with the demand for swaraj. It was non-violent and boycotted councils, courts and government schools.
    hi:
      stem: |-
        असहयोग आंदोलन के बारे में कौन-सा/से कथन सही है/हैं?
        1. इसने परिषदों के चुनाव लड़ने का आह्वान किया।
        2. इसने सशस्त्र प्रतिरोध का आह्वान किया।
        3. इसने खिलाफ़त की माँग को अपनाया।
      options: [केवल 3, केवल 1, केवल 1 और 3, केवल 2 और 3]
      solution: आंदोलन ने खिलाफ़त के प्रश्न को स्वराज की माँग से जोड़ा। यह अहिंसक था और इसमें परिषदों, अदालतों व सरकारी स्कूलों का बहिष्कार हुआ।
  - id: national-movement-075
    topicId: gandhian-era
    level: advanced
    en:
      stem: |-
        Match each Congress session with what it is known for.
        Sessions: 1. Karachi, 2. Faizpur, 3. Tripuri
        Events: a. First session in a village, b. Bose re-elected president, c. Fundamental rights resolution
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: Karachi adopted the rights resolution in 1931, and Faizpur in 1936 was the first rural session. Bose defeated Sitaramayya for the Tripuri session of 1939.
    hi:
      stem: |-
        कांग्रेस अधिवेशनों को उनकी विशेषता से सुमेलित कीजिए।
        अधिवेशन: 1. कराची, 2. फ़ैज़पुर, 3. त्रिपुरी
        घटना: a. गाँव में पहला अधिवेशन, b. बोस दोबारा अध्यक्ष बने, c. मौलिक अधिकारों का प्रस्ताव
      options: ["1-c, 2-a, 3-b", "1-c, 2-b, 3-a", "1-b, 2-c, 3-a", "1-b, 2-a, 3-c"]
      solution: कराची में 1931 में अधिकारों का प्रस्ताव पारित हुआ और 1936 का फ़ैज़पुर अधिवेशन गाँव में हुआ। 1939 के त्रिपुरी अधिवेशन के लिए बोस ने सीतारमैया को हराया।
  - id: national-movement-076
    topicId: revolutionaries-and-independence
    level: advanced
    en:
      stem: |-
        Arrange these British proposals from earliest to latest.
        1. Wavell Plan
        2. August Offer
        3. Cabinet Mission Plan
        4. Cripps proposals
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "4, 2, 3, 1", "2, 4, 3, 1"]
      solution: The August Offer came in 1940, the Cripps proposals in 1942, the Wavell Plan in 1945 and the Cabinet Mission Plan in 1946.
    hi:
      stem: |-
        इन ब्रिटिश प्रस्तावों को कालक्रम में रखिए।
        1. वेवेल योजना
        2. अगस्त प्रस्ताव
        3. कैबिनेट मिशन योजना
        4. क्रिप्स प्रस्ताव
      options: ["2, 4, 1, 3", "4, 2, 1, 3", "4, 2, 3, 1", "2, 4, 3, 1"]
      solution: अगस्त प्रस्ताव 1940 में, क्रिप्स प्रस्ताव 1942 में, वेवेल योजना 1945 में और कैबिनेट मिशन योजना 1946 में आई।
  - id: national-movement-077
    topicId: revolutionaries-and-independence
    level: advanced
    en:
      stem: |-
        Which statements about the Indian National Army are correct?
        1. Mohan Singh raised its first units.
        2. Lakshmi Sahgal led its women's regiment.
        3. The first trial of its officers was held in Singapore.
      options: [1 and 2 only, 2 and 3 only, 1 and 3 only, "1, 2 and 3"]
      solution: Mohan Singh raised it from prisoners of war, and Lakshmi Sahgal led the Rani of Jhansi Regiment. The trial was held at the Red Fort in Delhi.
    hi:
      stem: |-
        आज़ाद हिंद फ़ौज के बारे में कौन-से कथन सही हैं?
        1. इसकी पहली टुकड़ियाँ मोहन सिंह ने बनाईं।
        2. इसकी महिला रेजिमेंट की प्रमुख लक्ष्मी सहगल थीं।
        3. इसके अधिकारियों पर पहला मुकदमा सिंगापुर में चला।
      options: [केवल 1 और 2, केवल 2 और 3, केवल 1 और 3, "1, 2 और 3"]
      solution: मोहन सिंह ने युद्धबंदियों से फ़ौज बनाई और लक्ष्मी सहगल ने रानी झाँसी रेजिमेंट सँभाली। मुकदमा दिल्ली के लाल किले में चला।
  - id: national-movement-078
    topicId: revolutionaries-and-independence
    level: advanced
    en:
      stem: |-
        Match each revolutionary with the event.
        People: 1. Chapekar brothers, 2. Khudiram Bose, 3. Rash Behari Bose
        Events: a. Bomb attack on Hardinge, b. Killing of Rand, c. Muzaffarpur bombing
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-b, 2-a, 3-c", "1-c, 2-a, 3-b"]
      solution: The Chapekars shot plague officer Rand in Pune in 1897. Khudiram struck at Muzaffarpur in 1908, and Rash Behari planned the Delhi attack of 1912.
    hi:
      stem: |-
        क्रांतिकारियों को घटना से सुमेलित कीजिए।
        व्यक्ति: 1. चापेकर बंधु, 2. खुदीराम बोस, 3. रासबिहारी बोस
        घटना: a. हार्डिंग पर बम हमला, b. रैंड की हत्या, c. मुज़फ़्फ़रपुर बम कांड
      options: ["1-b, 2-c, 3-a", "1-c, 2-b, 3-a", "1-b, 2-a, 3-c", "1-c, 2-a, 3-b"]
      solution: चापेकर बंधुओं ने 1897 में पुणे में प्लेग अधिकारी रैंड को मारा। खुदीराम ने 1908 में मुज़फ़्फ़रपुर में बम फेंका और रासबिहारी ने 1912 के दिल्ली हमले की योजना बनाई।
  - id: national-movement-079
    topicId: revolutionaries-and-independence
    level: advanced
    en:
      stem: |-
        Which territories are correctly matched with the way they joined India?
        1. Junagadh – Plebiscite
        2. Hyderabad – Operation Polo
        3. Goa – Operation Vijay
      options: ["1, 2 and 3", 1 and 2 only, 2 and 3 only, 1 and 3 only]
      solution: Junagadh voted for India in February 1948, and troops entered Hyderabad that September. Goa was freed from Portugal in 1961.
    hi:
      stem: |-
        कौन-से क्षेत्र भारत में अपने विलय के तरीके से सुमेलित हैं?
        1. जूनागढ़ – जनमत संग्रह
        2. हैदराबाद – ऑपरेशन पोलो
        3. गोवा – ऑपरेशन विजय
      options: ["1, 2 और 3", केवल 1 और 2, केवल 2 और 3, केवल 1 और 3]
      solution: जूनागढ़ ने फ़रवरी 1948 में भारत के पक्ष में मत दिया और उसी सितंबर में सेना हैदराबाद पहुँची। गोवा 1961 में पुर्तगाल से मुक्त हुआ।
  - id: national-movement-080
    topicId: revolutionaries-and-independence
    level: advanced
    en:
      stem: Which member of the Interim Government of 1946 is NOT correctly matched with his portfolio?
      options: [Jagjivan Ram – Railways, Baldev Singh – Defence, Liaquat Ali Khan – Finance, Rajendra Prasad – Food]
      solution: Jagjivan Ram held Labour. Liaquat Ali Khan took Finance when the Muslim League joined the government in October.
    hi:
      stem: 1946 की अंतरिम सरकार का कौन-सा सदस्य अपने विभाग से सुमेलित नहीं है?
      options: [जगजीवन राम – रेल, बलदेव सिंह – रक्षा, लियाकत अली खाँ – वित्त, राजेंद्र प्रसाद – खाद्य]
      solution: जगजीवन राम के पास श्रम विभाग था। अक्टूबर में मुस्लिम लीग के शामिल होने पर लियाकत अली खाँ को वित्त विभाग मिला।
  - id: national-movement-081
    topicId: british-rule-and-revolts
    level: easy
    reserved: true
    en:
      stem: Tipu Sultan ruled which state?
      options: [Mysore, Hyderabad, Bengal, Awadh]
      solution: Tipu succeeded his father Haidar Ali in Mysore. He died defending Srirangapatna against the British in 1799.
    hi:
      stem: टीपू सुल्तान किस राज्य का शासक था?
      options: [मैसूर, हैदराबाद, बंगाल, अवध]
      solution: टीपू अपने पिता हैदर अली के बाद मैसूर का शासक बना। वह 1799 में अंग्रेज़ों से श्रीरंगपट्टनम की रक्षा करते हुए मारा गया।
  - id: national-movement-082
    topicId: reform-and-early-nationalism
    level: easy
    reserved: true
    en:
      stem: Which leader was called ‘Punjab Kesari’?
      options: [Lala Lajpat Rai, Lala Har Dayal, Sardar Ajit Singh, Saifuddin Kitchlew]
      solution: Lajpat Rai was the ‘Lal’ of the trio Lal-Bal-Pal. He died in 1928 after being injured in a police lathi charge in Lahore.
    hi:
      stem: किस नेता को ‘पंजाब केसरी’ कहा जाता है?
      options: [लाला लाजपत राय, लाला हरदयाल, सरदार अजीत सिंह, सैफ़ुद्दीन किचलू]
      solution: लाजपत राय लाल-बाल-पाल की तिकड़ी के ‘लाल’ थे। 1928 में लाहौर में लाठीचार्ज में घायल होने के बाद उनका निधन हुआ।
  - id: national-movement-083
    topicId: british-rule-and-revolts
    level: medium
    reserved: true
    en:
      stem: At which cantonment did Mangal Pandey attack his British officers?
      options: [Barrackpore, Danapur, Ambala, Berhampore]
      solution: He rose at Barrackpore on 29 March 1857 amid anger over greased cartridges. The wider revolt broke out in May.
    hi:
      stem: मंगल पांडे ने किस छावनी में अंग्रेज़ अधिकारियों पर हमला किया?
      options: [बैरकपुर, दानापुर, अंबाला, बहरामपुर]
      solution: चर्बी वाले कारतूसों पर रोष के बीच उन्होंने 29 मार्च 1857 को बैरकपुर में विद्रोह किया। व्यापक विद्रोह मई में भड़का।
  - id: national-movement-084
    topicId: gandhian-era
    level: medium
    reserved: true
    en:
      stem: Leading which satyagraha earned Vallabhbhai Patel the title ‘Sardar’?
      options: [Bardoli, Borsad, Kheda, Dharasana]
      solution: In 1928 the peasants of Bardoli refused to pay a raised land revenue and won. The title is said to have come from the women there.
    hi:
      stem: किस सत्याग्रह के नेतृत्व पर वल्लभभाई पटेल को ‘सरदार’ की उपाधि मिली?
      options: [बारदोली, बोरसद, खेड़ा, धरासना]
      solution: 1928 में बारदोली के किसानों ने बढ़ा हुआ लगान देने से मना किया और जीते। कहा जाता है कि यह उपाधि वहाँ की महिलाओं ने दी।
  - id: national-movement-085
    topicId: revolutionaries-and-independence
    level: medium
    reserved: true
    en:
      stem: Which party did Subhas Chandra Bose form in 1939?
      options: [Forward Bloc, Congress Socialist Party, Unionist Party, Justice Party]
      solution: Bose formed the Forward Bloc after resigning as Congress President. He wanted to unite the left wing of the movement.
    hi:
      stem: सुभाष चंद्र बोस ने 1939 में कौन-सा दल बनाया?
      options: [फ़ॉरवर्ड ब्लॉक, कांग्रेस सोशलिस्ट पार्टी, यूनियनिस्ट पार्टी, जस्टिस पार्टी]
      solution: कांग्रेस अध्यक्ष पद छोड़ने के बाद बोस ने फ़ॉरवर्ड ब्लॉक बनाया। वे आंदोलन के वामपंथी धड़ों को एकजुट करना चाहते थे।
  - id: national-movement-086
    topicId: reform-and-early-nationalism
    level: medium
    reserved: true
    en:
      stem: Who was the first woman to preside over the Indian National Congress?
      options: [Annie Besant, Sarojini Naidu, Nellie Sengupta, Aruna Asaf Ali]
      solution: Annie Besant presided at Calcutta in 1917. Sarojini Naidu was the first Indian woman to do so, in 1925.
    hi:
      stem: भारतीय राष्ट्रीय कांग्रेस की पहली महिला अध्यक्ष कौन थीं?
      options: [एनी बेसेंट, सरोजिनी नायडू, नेली सेनगुप्ता, अरुणा आसफ़ अली]
      solution: एनी बेसेंट 1917 के कलकत्ता अधिवेशन की अध्यक्ष थीं। पहली भारतीय महिला अध्यक्ष सरोजिनी नायडू 1925 में बनीं।
  - id: national-movement-087
    topicId: revolutionaries-and-independence
    level: hard
    reserved: true
    en:
      stem: In which city did Bhikaiji Cama unfurl an Indian flag at a socialist congress in 1907?
      options: [Stuttgart, Geneva, Amsterdam, Brussels]
      solution: She raised it at the International Socialist Congress in Stuttgart, Germany. The flag bore the words Vande Mataram.
    hi:
      stem: भीकाजी कामा ने 1907 में किस शहर के समाजवादी सम्मेलन में भारतीय ध्वज फहराया?
      options: [स्टुटगार्ट, जिनेवा, एम्स्टर्डम, ब्रसेल्स]
      solution: उन्होंने जर्मनी के स्टुटगार्ट में अंतरराष्ट्रीय समाजवादी सम्मेलन में ध्वज फहराया। उस पर वंदे मातरम् लिखा था।
  - id: national-movement-088
    topicId: gandhian-era
    level: hard
    reserved: true
    en:
      stem: Nana Patil led the parallel government called Prati Sarkar in which district?
      options: [Satara, Midnapore, Ballia, Balasore]
      solution: The Satara government was the longest-lasting of those that arose from the Quit India Movement. Tamluk in Midnapore had its Jatiya Sarkar.
    hi:
      stem: नाना पाटिल ने किस ज़िले में ‘प्रति सरकार’ नामक समानांतर सरकार चलाई?
      options: [सतारा, मिदनापुर, बलिया, बालासोर]
      solution: भारत छोड़ो आंदोलन से बनी समानांतर सरकारों में सतारा की सरकार सबसे लंबी चली। मिदनापुर के तामलुक में जातीय सरकार बनी थी।
