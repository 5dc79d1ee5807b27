- id: d-7100
  level: A2
  topic: Culture
  title: A dream about pigs
  voices: { Travis: male, Okja: female }
  sentences:
    - id: s-7100-00
      speaker: Travis
      english: Last night I dreamed about a big, fat pig.
      korean: 어젯밤에 크고 살찐 돼지 꿈을 꿨어요.
      notes:
        - phrase: dreamed about
          meaning: ~ 꿈을 꿨다
          explanation: had a dream about이라고 해도 같은 뜻이에요.
    - id: s-7100-01
      speaker: Okja
      english: In Korea that means money, so buy a lottery ticket!
      korean: 한국에선 돈 들어올 꿈이에요, 복권 사세요!

- id: d-7101
  level: A2
  topic: Culture
  title: My first Thanksgiving dinner
  voices: { Barb: female, Seho: male, Earl: male-2 }
  sentences:
    - id: s-7101-00
      speaker: Barb
      english: Come in! Is this your first Thanksgiving?
      korean: 어서 와요! 추수감사절은 처음이에요?
    - id: s-7101-01
      speaker: Seho
      english: Yes, I only know it from movies.
      korean: 네, 영화에서만 봤어요.
    - id: s-7101-02
      speaker: Seho
      english: That's the biggest chicken in the world.
      korean: 세상에서 제일 큰 닭이네요.
    - id: s-7101-03
      speaker: Earl
      english: It's a turkey, and I started cooking at five.
      korean: 칠면조예요. 내가 새벽 5시부터 요리했죠.
    - id: s-7101-04
      speaker: Barb
      english: It'll be dry, but please don't tell him.
      korean: 퍽퍽할 텐데 저이한테는 말하지 마요.
      notes:
        - phrase: dry
          meaning: 퍽퍽한
          explanation: 고기나 빵에 물기가 없을 때 써요. 촉촉한 것은 moist예요.
    - id: s-7101-05
      speaker: Seho
      english: Is this red jam for the bread?
      korean: 이 빨간 잼은 빵에 바르는 거예요?
    - id: s-7101-06
      speaker: Earl
      english: No, that's cranberry sauce. It goes with the meat.
      korean: 아니요, 크랜베리 소스예요. 고기에 곁들여요.
      notes:
        - phrase: goes with
          meaning: ~에 곁들이다, 어울리다
          explanation: 음식 궁합에도, 옷의 조합에도 써요.
    - id: s-7101-07
      speaker: Barb
      english: Do you have a holiday like this in Korea?
      korean: 한국에도 이런 명절이 있어요?
    - id: s-7101-08
      speaker: Seho
      english: Yes, families get together in the fall.
      korean: 네, 가을에 가족들이 모여요.
      notes:
        - phrase: get together
          meaning: 모이다
          explanation: 가족이나 친구가 편하게 만나는 것은 gather보다 이 말을 많이 써요.
    - id: s-7101-09
      speaker: Seho
      english: We sit in traffic and then eat too much.
      korean: 차 막히는 길에 갇혀 있다가 과식을 하죠.
    - id: s-7101-10
      speaker: Earl
      english: So it's exactly the same.
      korean: 그럼 완전히 똑같네요.
    - id: s-7101-11
      speaker: Barb
      english: Before we eat, we say what we're thankful for.
      korean: 먹기 전에 각자 감사한 일을 말해요.
      notes:
        - phrase: thankful for
          meaning: ~에 감사하는
          explanation: 감사한 일은 for, 감사한 상대는 to로 이어요.
    - id: s-7101-12
      speaker: Earl
      english: I'm thankful for my new knee.
      korean: 난 새로 해 넣은 무릎에 감사해요.
    - id: s-7101-13
      speaker: Seho
      english: Well, I was feeling homesick this week.
      korean: 음, 이번 주에 집 생각이 많이 났어요.
      notes:
        - phrase: homesick
          meaning: 집이 그리운
          explanation: 명사가 아니라 형용사라서 feel이나 be와 함께 써요.
    - id: s-7101-14
      speaker: Seho
      english: So I'm thankful for a seat at this table.
      korean: 그래서 이 식탁에 제 자리가 있는 게 감사해요.
    - id: s-7101-15
      speaker: Barb
      english: Oh, now you're going to make me cry.
      korean: 어머, 눈물 나려고 하네.
    - id: s-7101-16
      speaker: Earl
      english: That seat is yours next year, too.
      korean: 그 자리는 내년에도 세호 씨 거예요.
    - id: s-7101-17
      speaker: Earl
      english: Now dig in before it gets cold.
      korean: 자, 식기 전에 어서 들어요.
      notes:
        - phrase: dig in
          meaning: 어서 먹다
          explanation: 차린 음식을 마음껏 먹으라고 편하게 권하는 말이에요.

- id: d-7102
  level: A2
  topic: Culture
  title: What is a potluck?
  voices: { Heejin: female, Marvin: male }
  sentences:
    - id: s-7102-00
      speaker: Heejin
      english: The invitation says it's a potluck. What's that?
      korean: 초대장에 포틀럭이라고 돼 있는데 그게 뭐예요?
      notes:
        - phrase: potluck
          meaning: 각자 음식을 가져오는 모임
          explanation: 미국의 직장이나 동네 모임에서 흔한 방식이에요.
    - id: s-7102-01
      speaker: Marvin
      english: It means every guest brings a dish.
      korean: 손님마다 한 접시씩 가져온다는 뜻이에요.
    - id: s-7102-02
      speaker: Heejin
      english: Don't they have enough dishes at home?
      korean: 그 집에 접시가 모자라요?
    - id: s-7102-03
      speaker: Marvin
      english: No, I mean a dish with food on it.
      korean: 아니요, 음식이 담긴 접시 말이에요.
      notes:
        - phrase: I mean
          meaning: 내 말은
          explanation: 상대가 잘못 알아들었을 때 고쳐 말하는 신호예요.
    - id: s-7102-04
      speaker: Heejin
      english: In Korea, the host usually cooks everything.
      korean: 한국에서는 보통 초대한 사람이 다 차려요.
    - id: s-7102-05
      speaker: Marvin
      english: This way, nobody has to work all day.
      korean: 이렇게 하면 아무도 하루 종일 고생 안 해도 되죠.
      notes:
        - phrase: This way
          meaning: 이렇게 하면
          explanation: 문장 앞에 놓고 그 방법의 좋은 점을 이어 말해요.
    - id: s-7102-06
      speaker: Heejin
      english: What if everyone brings the same thing?
      korean: 다들 같은 걸 가져오면 어떡해요?
    - id: s-7102-07
      speaker: Marvin
      english: Last year we had six potato salads.
      korean: 작년엔 감자샐러드가 여섯 개였어요.
    - id: s-7102-08
      speaker: Heejin
      english: Then I think my glass noodles will be safe.
      korean: 그럼 제 잡채는 안 겹치겠네요.

- id: d-7103
  level: A2
  topic: Culture
  title: Toilet paper as a present
  voices: { Brooke: female, Gunwoo: male }
  sentences:
    - id: s-7103-00
      speaker: Gunwoo
      english: Congratulations on your new apartment!
      korean: 새집으로 이사한 거 축하해!
      notes:
        - phrase: Congratulations on
          meaning: ~을 축하해
          explanation: 끝에 s를 꼭 붙이고, 축하할 일은 on으로 이어요.
    - id: s-7103-01
      speaker: Brooke
      english: Thanks! Did you go shopping on the way?
      korean: 고마워! 오는 길에 장 봤어?
      notes:
        - phrase: on the way
          meaning: 오는 길에
          explanation: 가는 길과 오는 길 모두에 써요.
    - id: s-7103-02
      speaker: Gunwoo
      english: No, this is your present.
      korean: 아니, 이거 네 선물이야.
    - id: s-7103-03
      speaker: Brooke
      english: You brought me thirty rolls of toilet paper?
      korean: 두루마리 휴지 서른 개를 선물로 가져왔다고?
    - id: s-7103-04
      speaker: Gunwoo
      english: It's a common housewarming gift in Korea.
      korean: 한국에서는 흔한 집들이 선물이야.
      notes:
        - phrase: housewarming
          meaning: 집들이
          explanation: 새집을 따뜻하게 데운다는 말로, 뒤에 party나 gift를 붙여요.
    - id: s-7103-05
      speaker: Gunwoo
      english: It unrolls smoothly, so your life will go smoothly, too.
      korean: 술술 풀리니까 네 일도 술술 풀리라는 거지.
    - id: s-7103-06
      speaker: Brooke
      english: That's lovely. Americans usually bring wine or a plant.
      korean: 뜻이 좋다. 미국에선 보통 와인이나 화분을 가져와.
    - id: s-7103-07
      speaker: Gunwoo
      english: Should I go back and get a plant?
      korean: 다시 가서 화분 사 올까?
    - id: s-7103-08
      speaker: Brooke
      english: No, I actually forgot to buy this.
      korean: 아니야, 사실 휴지 사는 걸 깜빡했거든.

- id: d-7104
  level: A2
  topic: Culture
  title: Open it now or later?
  voices: { Alan: male, Yerin: female }
  sentences:
    - id: s-7104-00
      speaker: Alan
      english: Aren't you going to open my gift?
      korean: 제 선물 안 열어 볼 거예요?
    - id: s-7104-01
      speaker: Yerin
      english: In front of you? My family always waits until later.
      korean: 보는 앞에서요? 저희 집은 늘 나중에 열어 봐요.
    - id: s-7104-02
      speaker: Alan
      english: Here we open it right away.
      korean: 여기선 바로 열어 봐요.
      notes:
        - phrase: right away
          meaning: 곧바로
          explanation: immediately와 같은 뜻인데 대화에서 더 자주 써요.
    - id: s-7104-03
      speaker: Alan
      english: Seeing your face is the best part!
      korean: 받는 사람 표정 보는 게 제일 좋거든요!

- id: d-7105
  level: A2
  topic: Culture
  title: A hundred cabbages
  voices: { Mrs. Oh: female, Derek: male, Sungmin: male-2 }
  sentences:
    - id: s-7105-00
      speaker: Derek
      english: Are you opening a restaurant?
      korean: 식당이라도 여시는 거예요?
    - id: s-7105-01
      speaker: Mrs. Oh
      english: No, this is just our kimchi for the winter.
      korean: 아니, 그냥 우리 겨울 김장이야.
    - id: s-7105-02
      speaker: Sungmin
      english: We make it once a year, in November.
      korean: 1년에 한 번, 11월에 담가.
      notes:
        - phrase: once a year
          meaning: 1년에 한 번
          explanation: 횟수를 먼저, 기간을 나중에 말해요.
    - id: s-7105-03
      speaker: Derek
      english: How many cabbages are there?
      korean: 배추가 몇 포기예요?
    - id: s-7105-04
      speaker: Mrs. Oh
      english: Only a hundred. My mother used to do three hundred.
      spoken: Only a hundred. My mother yoost to do three hundred.
      korean: 백 포기밖에 안 돼. 우리 어머니는 삼백 포기씩 하셨어.
    - id: s-7105-05
      speaker: Derek
      english: Isn't it easier to buy it?
      korean: 사 먹는 게 더 편하지 않아요?
    - id: s-7105-06
      speaker: Sungmin
      english: Careful, I got in trouble for asking that.
      korean: 조심해, 나 그거 물어봤다가 혼났어.
    - id: s-7105-07
      speaker: Mrs. Oh
      english: Every family's kimchi tastes a little different.
      korean: 김치는 집집마다 맛이 조금씩 다르단다.
    - id: s-7105-08
      speaker: Mrs. Oh
      english: Now roll up your sleeves and put on these gloves.
      korean: 자, 소매 걷고 이 장갑 껴.
      notes:
        - phrase: roll up your sleeves
          meaning: 소매를 걷다
          explanation: 우리말처럼 본격적으로 일을 시작한다는 뜻으로도 써요.
    - id: s-7105-09
      speaker: Derek
      english: How much sauce should I use?
      korean: 양념은 얼마나 넣어야 해요?
    - id: s-7105-10
      speaker: Mrs. Oh
      english: Not too much, and not too little.
      korean: 너무 많지도 적지도 않게.
    - id: s-7105-11
      speaker: Derek
      english: Can you write down the recipe for me?
      korean: 만드는 법 좀 적어 주실 수 있어요?
      notes:
        - phrase: write down
          meaning: 적어 두다
          explanation: 잊지 않게 기록한다는 뜻일 때 down을 붙여요.
    - id: s-7105-12
      speaker: Sungmin
      english: There's no recipe. It's all in her hands.
      korean: 그런 거 없어. 다 엄마 손맛이야.
    - id: s-7105-13
      speaker: Derek
      english: Will you really eat all of this?
      korean: 이걸 정말 다 드세요?
    - id: s-7105-14
      speaker: Mrs. Oh
      english: We'll give some away to the neighbors.
      korean: 이웃들한테도 좀 나눠 줄 거야.
      notes:
        - phrase: give some away
          meaning: 일부를 나눠 주다
          explanation: give away는 대가 없이 준다는 뜻이에요.
    - id: s-7105-15
      speaker: Derek
      english: My back is killing me already.
      korean: 벌써 허리가 끊어질 것 같아요.
      notes:
        - phrase: is killing me
          meaning: 아파 죽겠다
          explanation: 아픈 부위를 주어로 해요. 아픈 허리는 waist가 아니라 back이에요.
    - id: s-7105-16
      speaker: Sungmin
      english: Hang in there. We get boiled pork at the end.
      korean: 조금만 버텨. 끝나면 수육 먹어.
      notes:
        - phrase: Hang in there
          meaning: 조금만 버텨
          explanation: 힘든 일을 하는 중인 사람을 격려하는 말이에요.
    - id: s-7105-17
      speaker: Derek
      english: Okay, pass me another cabbage.
      korean: 좋아, 배추 하나 더 줘.

- id: d-7106
  level: A2
  topic: Culture
  title: Dinner after sunset
  voices: { Samira: female, Taeho: male }
  sentences:
    - id: s-7106-00
      speaker: Taeho
      english: You didn't have lunch. Are you feeling okay?
      korean: 점심 안 드셨네요. 어디 안 좋아요?
    - id: s-7106-01
      speaker: Samira
      english: I'm fine. I'm fasting for Ramadan.
      korean: 괜찮아요. 라마단이라 금식 중이에요.
      notes:
        - phrase: fasting
          meaning: 금식 중인
          explanation: 동사 fast는 '굶다'예요. breakfast는 금식을 깬다는 말에서 왔어요.
    - id: s-7106-02
      speaker: Samira
      english: For a month, we don't eat during the day.
      korean: 한 달 동안 낮에는 안 먹어요.
    - id: s-7106-03
      speaker: Taeho
      english: Not even water?
      korean: 물도요?
      notes:
        - phrase: Not even
          meaning: ~조차 안
          explanation: 부정문을 듣고 놀라서 되물을 때 명사만 붙여 써요.
    - id: s-7106-04
      speaker: Samira
      english: Not until the sun goes down.
      korean: 해가 질 때까지는요.
    - id: s-7106-05
      speaker: Taeho
      english: Oh no, I'm eating a sandwich right next to you.
      korean: 이런, 제가 바로 옆에서 샌드위치를 먹고 있었네요.
    - id: s-7106-06
      speaker: Samira
      english: Go ahead, it doesn't bother me.
      korean: 드세요, 저는 신경 안 쓰여요.
      notes:
        - phrase: doesn't bother me
          meaning: 신경 쓰이지 않다
          explanation: 상대가 미안해할 때 정말 괜찮다고 안심시키는 말이에요.
    - id: s-7106-07
      speaker: Samira
      english: It's actually my favorite month, because we share dinner every night.
      korean: 사실 제일 좋아하는 달이에요. 매일 밤 다 같이 저녁을 먹거든요.
    - id: s-7106-08
      speaker: Taeho
      english: That sounds like thirty holidays.
      korean: 명절이 서른 번 있는 것 같겠네요.
    - id: s-7106-09
      speaker: Samira
      english: Come on Friday and see, but come hungry.
      korean: 금요일에 와서 보세요. 대신 배는 비우고 오세요.

- id: d-7107
  level: A2
  topic: Culture
  title: A table for Grandpa's spirit
  voices: { Elena: female, Kiwon: male }
  sentences:
    - id: s-7107-00
      speaker: Kiwon
      english: Are these sugar skulls for Halloween?
      korean: 이 설탕 해골은 핼러윈용이야?
    - id: s-7107-01
      speaker: Elena
      english: No, they're for the Day of the Dead.
      korean: 아니, '죽은 자들의 날'에 쓰는 거야.
    - id: s-7107-02
      speaker: Elena
      english: In Mexico, we believe our loved ones visit us tonight.
      korean: 멕시코에서는 오늘 밤 떠난 가족들이 찾아온다고 믿어.
      notes:
        - phrase: loved ones
          meaning: 사랑하는 사람들
          explanation: 가족과 가까운 사람을 따뜻하게 묶어 부르는 말이에요.
    - id: s-7107-03
      speaker: Kiwon
      english: Who's the man in the photo?
      korean: 사진 속 남자분은 누구야?
    - id: s-7107-04
      speaker: Elena
      english: My grandfather. He passed away three years ago.
      korean: 우리 할아버지. 3년 전에 돌아가셨어.
      notes:
        - phrase: passed away
          meaning: 돌아가셨다
          explanation: died를 부드럽게 돌려 말하는 표현이에요.
    - id: s-7107-05
      speaker: Kiwon
      english: We set out food for our grandparents, too.
      korean: 우리도 돌아가신 조부모님께 음식을 차려 드려.
    - id: s-7107-06
      speaker: Kiwon
      english: But we're very quiet and serious.
      korean: 근데 아주 조용하고 엄숙해.
    - id: s-7107-07
      speaker: Elena
      english: We play his favorite songs and tell funny stories.
      korean: 우린 할아버지 애창곡을 틀고 웃긴 얘기를 해.
    - id: s-7107-08
      speaker: Kiwon
      english: I like that. What was he like?
      korean: 그거 좋다. 어떤 분이셨어?
      notes:
        - phrase: What was he like
          meaning: 어떤 분이셨어
          explanation: 성격을 묻는 말이에요. What did he like는 좋아한 것을 물어요.

- id: d-7108
  level: A2
  topic: Culture
  title: Clapping at the wrong time
  voices: { Dustin: male, Vivian: female }
  sentences:
    - id: s-7108-00
      speaker: Dustin
      english: Why did everyone look at me when I clapped?
      korean: 내가 박수 쳤을 때 왜 다들 쳐다봤어?
    - id: s-7108-01
      speaker: Vivian
      english: The piece wasn't over yet.
      korean: 곡이 아직 안 끝났거든.
      notes:
        - phrase: piece
          meaning: 곡, 작품
          explanation: 가사 없는 클래식 곡은 song이 아니라 piece라고 해요.
    - id: s-7108-02
      speaker: Dustin
      english: But they all stopped playing!
      korean: 다들 연주를 멈췄잖아!
    - id: s-7108-03
      speaker: Vivian
      english: It has four parts, with short breaks between them.
      korean: 네 악장으로 돼 있고 사이사이에 잠깐 쉬어.
    - id: s-7108-04
      speaker: Dustin
      english: I'm so embarrassed. I even whistled.
      korean: 너무 창피해. 휘파람까지 불었는데.
      notes:
        - phrase: embarrassed
          meaning: 창피한
          explanation: 실수해서 민망할 때 써요. 도덕적으로 부끄러운 것은 ashamed예요.
    - id: s-7108-05
      speaker: Vivian
      english: Don't be. Long ago, people clapped after every part.
      korean: 그럴 거 없어. 옛날엔 악장마다 박수 쳤대.
      notes:
        - phrase: Don't be
          meaning: 그럴 것 없어
          explanation: 상대가 말한 감정 형용사를 생략하고 달래는 말이에요.
    - id: s-7108-06
      speaker: Dustin
      english: So how will I know in the second half?
      korean: 그럼 2부에선 어떻게 알아?
    - id: s-7108-07
      speaker: Vivian
      english: Wait until the conductor puts down her arms.
      korean: 지휘자가 팔을 내릴 때까지 기다려.
    - id: s-7108-08
      speaker: Dustin
      english: Got it. I'll watch her this time.
      korean: 알았어. 이번엔 지휘자를 볼게.

- id: d-7109
  level: A2
  topic: Culture
  title: Singing at a Korean ball game
  voices: { Jenna: female, Chanho: male }
  sentences:
    - id: s-7109-00
      speaker: Jenna
      english: Is this a baseball game or a concert?
      korean: 이거 야구 경기야, 콘서트야?
    - id: s-7109-01
      speaker: Chanho
      english: Both! Every player has his own song.
      korean: 둘 다! 선수마다 자기 응원가가 있어.
      notes:
        - phrase: his own
          meaning: 자기만의
          explanation: own은 늘 소유격 뒤에 와요. an own song이라고는 하지 않아요.
    - id: s-7109-02
      speaker: Jenna
      english: Back home, we mostly sit and eat hot dogs.
      korean: 우리 고향에선 주로 앉아서 핫도그 먹는데.
      notes:
        - phrase: Back home
          meaning: 고향에서는
          explanation: 타지에서 자기 나라나 고향 얘기를 꺼낼 때 써요.
    - id: s-7109-03
      speaker: Chanho
      english: We only sit when the other team is hitting.
      korean: 우린 상대 팀이 공격할 때만 앉아.
    - id: s-7109-04
      speaker: Jenna
      english: Who's that man dancing on the stage?
      korean: 단상에서 춤추는 저 남자는 누구야?
    - id: s-7109-05
      speaker: Chanho
      english: He leads the cheers. Just do what he does.
      korean: 응원단장이야. 그냥 따라 하면 돼.
    - id: s-7109-06
      speaker: Jenna
      english: Everyone's so happy. Are we winning?
      korean: 다들 신났네. 우리 이기고 있어?
    - id: s-7109-07
      speaker: Chanho
      english: No, we're losing by nine.
      korean: 아니, 9점 차로 지고 있어.
      notes:
        - phrase: by nine
          meaning: 9점 차로
          explanation: 점수나 수량의 차이는 by로 나타내요.
    - id: s-7109-08
      speaker: Jenna
      english: Then I can't wait to see a win.
      korean: 그럼 이기는 경기도 빨리 보고 싶다.

- id: d-7110
  level: A2
  topic: Culture
  title: Sticky candy before the exam
  voices: { Tutor: male, Sua: female }
  sentences:
    - id: s-7110-00
      speaker: Tutor
      english: Why did your friends give you so much sticky candy?
      korean: 친구들이 왜 이렇게 끈적한 엿을 많이 줬어?
    - id: s-7110-01
      speaker: Sua
      english: In Korean, to stick also means to pass a test.
      korean: 한국어로 '붙다'는 시험에 합격한다는 뜻도 되거든요.
      notes:
        - phrase: pass a test
          meaning: 시험에 합격하다
          explanation: 시험을 치는 것은 take, 떨어지는 것은 fail이에요.
    - id: s-7110-02
      speaker: Tutor
      english: Then I'll bring you some tomorrow, too.
      korean: 그럼 나도 내일 좀 갖다줄게.

- id: d-7111
  level: A2
  topic: Culture
  title: Break a leg
  voices: { Director: female, Yoon: male }
  sentences:
    - id: s-7111-00
      speaker: Director
      english: The show starts in five minutes. Break a leg!
      korean: 5분 뒤에 공연 시작이에요. 잘하고 와요!
      notes:
        - phrase: Break a leg
          meaning: 공연 잘해요
          explanation: 직역하면 '다리를 부러뜨려라'지만 행운을 비는 말이에요. 발표 전에도 써요.
    - id: s-7111-01
      speaker: Yoon
      english: What? You want me to break my leg?
      korean: 네? 제 다리가 부러지길 바라세요?
    - id: s-7111-02
      speaker: Director
      english: No, in the theater it's unlucky to say good luck.
      korean: 아니요, 극장에선 행운을 빈다고 하면 부정 타거든요.
    - id: s-7111-03
      speaker: Yoon
      english: Oh, then I hope you break both legs.
      korean: 아, 그럼 연출님은 두 다리 다 부러지세요.

- id: d-7112
  level: A2
  topic: Culture
  title: Photos from the prom
  voices: { Host mom: female, Jisung: male }
  sentences:
    - id: s-7112-00
      speaker: Jisung
      english: Is this a picture of your wedding?
      korean: 이거 결혼식 사진이에요?
    - id: s-7112-01
      speaker: Host mom
      english: No, that's my prom. I was only seventeen.
      korean: 아니, 프롬 때야. 겨우 열일곱 살이었지.
      notes:
        - phrase: prom
          meaning: 고등학교 무도회
          explanation: 미국 고등학교 고학년들이 학년 말에 여는 큰 댄스파티예요.
    - id: s-7112-02
      speaker: Host mom
      english: It's a big dance at the end of high school.
      korean: 고등학교 끝날 무렵에 하는 큰 댄스파티란다.
    - id: s-7112-03
      speaker: Jisung
      english: Does everyone dress up like that?
      korean: 다들 그렇게 차려입어요?
      notes:
        - phrase: dress up
          meaning: 차려입다
          explanation: 드레스가 아니어도, 남자에게도 써요.
    - id: s-7112-04
      speaker: Host mom
      english: Yes, I saved for that dress all year.
      korean: 그럼, 저 드레스 사려고 1년 내내 모았어.
    - id: s-7112-05
      speaker: Jisung
      english: After our graduation, we just eat black bean noodles.
      korean: 저희는 졸업식 끝나면 그냥 짜장면 먹어요.
    - id: s-7112-06
      speaker: Host mom
      english: Your school's prom is in May, you know.
      korean: 너희 학교 프롬도 5월에 있단다.
    - id: s-7112-07
      speaker: Jisung
      english: Do I have to ask a girl?
      korean: 여학생한테 같이 가자고 해야 해요?
    - id: s-7112-08
      speaker: Host mom
      english: You don't have to. Many kids go with friends.
      korean: 꼭 그럴 필요는 없어. 친구끼리 가는 애들도 많아.
      notes:
        - phrase: don't have to
          meaning: 안 해도 된다
          explanation: 하면 안 된다는 must not과 전혀 다른 뜻이에요.
    - id: s-7112-09
      speaker: Jisung
      english: Well, there is one girl in my math class.
      korean: 저기, 수학 수업에 한 명 있긴 한데요.

- id: d-7113
  level: A2
  topic: Culture
  title: Who gives the chocolate?
  voices: { Amy: female, Donghae: male }
  sentences:
    - id: s-7113-00
      speaker: Amy
      english: It's Valentine's Day. Didn't you get me anything?
      korean: 오늘 밸런타인데이야. 나 줄 거 아무것도 안 샀어?
      notes:
        - phrase: get me anything
          meaning: 나에게 뭐라도 사 주다
          explanation: 선물을 사 주는 것은 buy 대신 get으로 많이 말해요.
    - id: s-7113-01
      speaker: Donghae
      english: Me? I was waiting for my chocolate.
      korean: 내가? 난 초콜릿 기다리고 있었는데.
    - id: s-7113-02
      speaker: Donghae
      english: In Korea, women give the gifts today.
      korean: 한국에선 오늘 여자가 선물하는 날이야.
    - id: s-7113-03
      speaker: Amy
      english: In America, we both do.
      korean: 미국에선 둘 다 해.
    - id: s-7113-04
      speaker: Donghae
      english: My turn comes next month, on White Day.
      korean: 내 차례는 다음 달 화이트데이야.
    - id: s-7113-05
      speaker: Amy
      english: Are you making this up?
      korean: 지금 지어내는 거지?
      notes:
        - phrase: making this up
          meaning: 이걸 지어내는
          explanation: 상대의 말이 핑계 같아서 믿기 어려울 때 써요.
    - id: s-7113-06
      speaker: Donghae
      english: No! There's even a day for single people in April.
      korean: 아니야! 4월엔 솔로들을 위한 날도 있어.
      notes:
        - phrase: single
          meaning: 애인이 없는
          explanation: 영어 solo에는 보통 이런 뜻이 없어요.
    - id: s-7113-07
      speaker: Amy
      english: All right, but I'm marking it on the calendar.
      korean: 알았어, 대신 달력에 표시해 둘 거야.
    - id: s-7113-08
      speaker: Donghae
      english: Let me buy dinner tonight, just to be safe.
      korean: 혹시 모르니까 오늘 저녁은 내가 살게.

- id: d-7114
  level: A2
  topic: Culture
  title: A room just for singing
  voices: { Hyori: female, Nate: male, Bao: male-2 }
  sentences:
    - id: s-7114-00
      speaker: Nate
      english: I can't sing in front of strangers.
      korean: 난 모르는 사람들 앞에서 노래 못 해.
    - id: s-7114-01
      speaker: Hyori
      english: There aren't any. We get our own room.
      korean: 모르는 사람 없어. 우리끼리 방을 써.
    - id: s-7114-02
      speaker: Nate
      english: Really? In America, karaoke is usually in a bar.
      korean: 진짜? 미국에선 보통 술집에서 부르는데.
      notes:
        - phrase: karaoke
          meaning: 노래방, 가라오케
          explanation: 미국에서는 '캐리오키'처럼 발음해요.
    - id: s-7114-03
      speaker: Bao
      english: It's like this in Vietnam, too.
      korean: 베트남도 이런 식이야.
    - id: s-7114-04
      speaker: Hyori
      english: If you're shy, you can just sing along.
      korean: 쑥스러우면 그냥 따라 부르기만 해도 돼.
      notes:
        - phrase: sing along
          meaning: 따라 부르다
          explanation: along은 남이 하는 것에 맞춰 함께한다는 느낌을 더해요.
    - id: s-7114-05
      speaker: Nate
      english: Why does the screen say ninety-eight?
      korean: 화면에 98은 뭐야?
    - id: s-7114-06
      speaker: Bao
      english: That's the last person's score. Louder is better.
      korean: 앞사람 점수야. 크게 부를수록 잘 나와.
    - id: s-7114-07
      speaker: Nate
      english: There's a score? Give me the mic.
      korean: 점수가 나온다고? 마이크 줘 봐.
      notes:
        - phrase: mic
          meaning: 마이크
          explanation: microphone의 줄임말로, 이름 Mike와 발음이 같아요.
    - id: s-7114-08
      speaker: Hyori
      english: Here you go. Pick any song you like.
      korean: 자, 여기. 좋아하는 노래 아무거나 골라.

- id: d-7115
  level: A2
  topic: Culture
  title: Something old, something blue
  voices: { Bride: female, Hoon: male }
  sentences:
    - id: s-7115-00
      speaker: Bride
      english: Help, the wedding's in an hour, and I need something blue!
      korean: 도와줘, 한 시간 뒤가 결혼식인데 파란 게 필요해!
    - id: s-7115-01
      speaker: Hoon
      english: Calm down. Why does it have to be blue?
      korean: 진정해. 왜 꼭 파란색이어야 해?
      notes:
        - phrase: Calm down
          meaning: 진정해
          explanation: calm의 l은 보통 소리 내지 않아요.
    - id: s-7115-02
      speaker: Bride
      english: It's an old custom for good luck.
      korean: 행운을 비는 오래된 풍습이야.
    - id: s-7115-03
      speaker: Bride
      english: Brides wear something old, new, borrowed, and blue.
      korean: 신부는 오래된 것, 새것, 빌린 것, 파란 것을 몸에 지녀.
    - id: s-7115-04
      speaker: Hoon
      english: What do you have so far?
      korean: 지금까지 뭐 있는데?
    - id: s-7115-05
      speaker: Bride
      english: Grandma's ring, my new dress, and my cousin's shoes.
      korean: 할머니 반지, 새 드레스, 사촌 구두.
    - id: s-7115-06
      speaker: Hoon
      english: How about this pen? I can draw on your foot.
      korean: 이 펜은 어때? 발에 그려 줄게.
      notes:
        - phrase: How about
          meaning: ~은 어때
          explanation: 명사나 -ing를 붙여 가볍게 제안해요.
    - id: s-7115-07
      speaker: Bride
      english: That'll do. Make it a tiny heart.
      korean: 그거면 되겠다. 작은 하트로 해 줘.
      notes:
        - phrase: That'll do
          meaning: 그거면 되겠다
          explanation: 완벽하진 않아도 충분하다는 뜻의 do예요.
    - id: s-7115-08
      speaker: Hoon
      english: Okay, hold still and stop laughing.
      korean: 알았어, 가만있어 봐, 그만 웃고.

- id: d-7116
  level: A2
  topic: Culture
  title: The wettest New Year
  voices: { Ploy: female, Russ: male }
  sentences:
    - id: s-7116-00
      speaker: Russ
      english: A little boy just threw water on me!
      korean: 방금 어떤 꼬마가 나한테 물을 끼얹었어!
    - id: s-7116-01
      speaker: Ploy
      english: Happy New Year! That's how we celebrate in Thailand.
      korean: 새해 복 많이 받아! 태국에선 그렇게 축하해.
      notes:
        - phrase: That's how
          meaning: 그런 식으로 ~한다
          explanation: 뒤에 주어와 동사를 붙여 방식을 설명해요.
    - id: s-7116-02
      speaker: Russ
      english: But it's the middle of April.
      korean: 근데 지금 4월 중순이잖아.
    - id: s-7116-03
      speaker: Ploy
      english: Our traditional year starts now, in the hottest month.
      korean: 우리 전통 새해는 제일 더운 이맘때 시작해.
    - id: s-7116-04
      speaker: Ploy
      english: The water washes away last year's bad luck.
      korean: 물이 지난해의 액운을 씻어 주는 거야.
      notes:
        - phrase: washes away
          meaning: 씻어 내다
          explanation: away가 붙어서 씻겨 없어진다는 결과까지 나타내요.
    - id: s-7116-05
      speaker: Russ
      english: Do you do that to your grandmother, too?
      korean: 할머니한테도 그렇게 해?
    - id: s-7116-06
      speaker: Ploy
      english: No, we pour it gently over her hands.
      korean: 아니, 손에 살살 부어 드려.
    - id: s-7116-07
      speaker: Russ
      english: Well, I'm already soaking wet.
      korean: 뭐, 난 이미 쫄딱 젖었네.
      notes:
        - phrase: soaking wet
          meaning: 흠뻑 젖은
          explanation: very wet보다 생생한 말로, 물이 뚝뚝 떨어질 정도예요.
    - id: s-7116-08
      speaker: Russ
      english: Where can I get a bucket?
      korean: 양동이는 어디서 구해?

- id: d-7117
  level: A2
  topic: Culture
  title: Rice cakes for the neighbors
  voices: { Misun: female, Lloyd: male }
  sentences:
    - id: s-7117-00
      speaker: Misun
      english: Hello, we just moved in, so I brought rice cakes.
      korean: 안녕하세요, 새로 이사 와서 떡을 좀 가져왔어요.
      notes:
        - phrase: moved in
          meaning: 이사 왔다
          explanation: 들어오는 이사는 move in, 나가는 이사는 move out이에요.
    - id: s-7117-01
      speaker: Lloyd
      english: But we're supposed to bring food to you!
      korean: 음식은 저희가 갖다드려야 하는 건데요!
    - id: s-7117-02
      speaker: Misun
      english: In Korea, the new family does it.
      korean: 한국에서는 이사 온 집이 돌려요.
    - id: s-7117-03
      speaker: Lloyd
      english: Then let's trade. My pie is almost done.
      korean: 그럼 맞바꾸죠. 파이가 거의 다 구워졌어요.

- id: d-7118
  level: A2
  topic: Culture
  title: The stories in a quilt
  voices: { Mabel: female, Youngho: male }
  sentences:
    - id: s-7118-00
      speaker: Youngho
      english: Did you make this blanket by hand?
      korean: 이 이불 손으로 직접 만드셨어요?
      notes:
        - phrase: by hand
          meaning: 손으로
          explanation: 기계를 쓰지 않았다는 뜻이고, hand에 관사나 s를 붙이지 않아요.
    - id: s-7118-01
      speaker: Mabel
      english: Yes, it's a quilt. It took me two years.
      korean: 네, 퀼트예요. 2년 걸렸어요.
      notes:
        - phrase: It took me
          meaning: 나는 ~이 걸렸다
          explanation: 걸린 시간을 말할 때 흔히 It을 주어로 해요.
    - id: s-7118-02
      speaker: Mabel
      english: Every piece comes from my family's old clothes.
      korean: 조각 하나하나가 우리 가족 헌 옷이에요.
    - id: s-7118-03
      speaker: Youngho
      english: What about this blue one?
      korean: 이 파란 조각은요?
    - id: s-7118-04
      speaker: Mabel
      english: That was my husband's work shirt.
      korean: 남편 작업복 셔츠였어요.
    - id: s-7118-05
      speaker: Mabel
      english: And the yellow one was my daughter's first dress.
      korean: 노란 건 우리 딸 첫 원피스고요.
    - id: s-7118-06
      speaker: Youngho
      english: It reminds me of my grandmother's wrapping cloths.
      korean: 저희 할머니 조각보가 생각나요.
      notes:
        - phrase: reminds me of
          meaning: ~을 떠올리게 하다
          explanation: 기억을 불러오는 물건이 주어가 돼요.
    - id: s-7118-07
      speaker: Youngho
      english: She never threw away a piece of cloth, either.
      korean: 할머니도 천 조각 하나 안 버리셨거든요.
    - id: s-7118-08
      speaker: Mabel
      english: Bring one next time. I'd love to see her work.
      korean: 다음에 하나 가져와요. 그분 솜씨를 꼭 보고 싶네요.

- id: d-7119
  level: A2
  topic: Culture
  title: An animal that predicts spring
  voices: { Jihye: female, Wade: male }
  sentences:
    - id: s-7119-00
      speaker: Jihye
      english: Why is that man holding up a fat animal?
      korean: 저 남자는 왜 통통한 동물을 들어 올리고 있어?
    - id: s-7119-01
      speaker: Wade
      english: It's Groundhog Day, and he tells us when spring will come.
      korean: 그라운드호그 데이야. 쟤가 봄이 언제 올지 알려 줘.
      notes:
        - phrase: Groundhog Day
          meaning: 그라운드호그 데이
          explanation: 2월 2일에 마멋이 자기 그림자를 보면 겨울이 6주 더 간다는 풍습이에요.
    - id: s-7119-02
      speaker: Jihye
      english: Is he usually right?
      korean: 보통 맞아?
    - id: s-7119-03
      speaker: Wade
      english: Less than half the time, but we love him.
      korean: 절반도 못 맞히는데 다들 좋아해.

- id: d-7120
  level: A2
  topic: Culture
  title: The bear and the tiger
  voices: { Dad: male, Ellie: female }
  sentences:
    - id: s-7120-00
      speaker: Ellie
      english: Dad, tell me a Korean story tonight.
      korean: 아빠, 오늘은 한국 이야기 해 주세요.
    - id: s-7120-01
      speaker: Dad
      english: Once upon a time, there lived a bear and a tiger.
      korean: 옛날 옛적에 곰과 호랑이가 살았어.
      notes:
        - phrase: Once upon a time
          meaning: 옛날 옛적에
          explanation: 옛이야기의 첫마디로, '원서파너타임'처럼 이어 읽어요.
    - id: s-7120-02
      speaker: Dad
      english: They both wanted to become human.
      korean: 둘 다 사람이 되고 싶었지.
    - id: s-7120-03
      speaker: Ellie
      english: Why? Tigers don't have to go to school.
      korean: 왜요? 호랑이는 학교 안 가도 되는데.
    - id: s-7120-04
      speaker: Dad
      english: They didn't know about school yet.
      korean: 학교가 있는 줄은 아직 몰랐거든.
    - id: s-7120-05
      speaker: Dad
      english: A god told them to stay in a dark cave.
      korean: 하늘에서 온 신이 어두운 동굴에서 지내라고 했어.
      notes:
        - phrase: told them to
          meaning: ~하라고 했다
          explanation: 시킨 말을 전할 때는 tell, 사람, to 순서로 써요.
    - id: s-7120-06
      speaker: Ellie
      english: For how long?
      korean: 얼마 동안이요?
    - id: s-7120-07
      speaker: Dad
      english: A hundred days, with only garlic and bitter leaves.
      korean: 백 일 동안, 마늘이랑 쓴 쑥만 먹으면서.
    - id: s-7120-08
      speaker: Ellie
      english: Yuck! Did they make it?
      korean: 우웩! 해냈어요?
      notes:
        - phrase: make it
          meaning: 해내다
          explanation: 어려운 일을 끝까지 버텨 성공한다는 뜻이에요.
    - id: s-7120-09
      speaker: Dad
      english: The tiger got tired of it and ran away.
      korean: 호랑이는 지겨워서 도망갔어.
      notes:
        - phrase: got tired of
          meaning: ~에 질렸다
          explanation: tired of는 싫증, tired from은 피곤함이에요.
    - id: s-7120-10
      speaker: Ellie
      english: I understand the tiger.
      korean: 전 호랑이 마음 알겠어요.
    - id: s-7120-11
      speaker: Dad
      english: But the bear stayed, and she became a woman.
      korean: 하지만 곰은 남아서 여자가 됐단다.
    - id: s-7120-12
      speaker: Ellie
      english: And then what happened?
      korean: 그래서 어떻게 됐어요?
    - id: s-7120-13
      speaker: Dad
      english: Her son grew up to be Korea's first king.
      korean: 그 아들이 자라서 한국의 첫 임금님이 됐지.
      notes:
        - phrase: grew up to be
          meaning: 자라서 ~이 됐다
          explanation: 이때 to는 목적이 아니라 결과를 나타내요.
    - id: s-7120-14
      speaker: Ellie
      english: So am I part bear?
      korean: 그럼 저도 조금은 곰이에요?
    - id: s-7120-15
      speaker: Dad
      english: Maybe. You're very hard to wake up in winter.
      korean: 그럴지도. 겨울에 깨우기 엄청 힘들잖아.
    - id: s-7120-16
      speaker: Ellie
      english: Is that why Grandma puts garlic in everything?
      korean: 그래서 할머니가 음식마다 마늘을 넣으시는 거예요?
    - id: s-7120-17
      speaker: Dad
      english: You can ask her tomorrow. Sleep tight.
      korean: 내일 여쭤보렴. 잘 자.
      notes:
        - phrase: Sleep tight
          meaning: 푹 자
          explanation: 아이를 재울 때 Good night과 함께 자주 하는 인사예요.

- id: d-7121
  level: A2
  topic: Culture
  title: Dinner at ten in Madrid
  voices: { Ines: female, Chuck: male }
  sentences:
    - id: s-7121-00
      speaker: Chuck
      english: It's six thirty. Why are all the restaurants closed?
      korean: 6시 반인데 식당이 왜 다 닫혀 있어?
    - id: s-7121-01
      speaker: Ines
      english: In Spain, we don't have dinner until nine or ten.
      korean: 스페인에선 9시나 10시는 돼야 저녁을 먹어.
    - id: s-7121-02
      speaker: Chuck
      english: But I'm starving, and I go to bed at ten!
      korean: 난 배고파 죽겠고 10시면 자는데!
      notes:
        - phrase: I'm starving
          meaning: 배고파 죽겠다
          explanation: 원래 굶주린다는 뜻이지만 일상에서는 가벼운 과장이에요.
    - id: s-7121-03
      speaker: Ines
      english: Not this week. Let's get you a snack.
      korean: 이번 주는 안 될걸. 간식 먹으러 가자.

- id: d-7122
  level: A2
  topic: Culture
  title: Noisy noodles
  voices: { Haruto: male, Joyce: female }
  sentences:
    - id: s-7122-00
      speaker: Joyce
      english: Why is everyone eating so loudly?
      korean: 왜 다들 이렇게 소리 내면서 먹어요?
    - id: s-7122-01
      speaker: Haruto
      english: In Japan, it's fine to slurp your noodles.
      korean: 일본에서는 면을 후루룩 먹어도 괜찮아요.
      notes:
        - phrase: slurp
          meaning: 후루룩 먹다
          explanation: 소리를 흉내 낸 단어예요. 미국 식탁에서는 실례로 여겨요.
    - id: s-7122-02
      speaker: Joyce
      english: My mother spent years teaching me not to.
      korean: 저희 엄마는 그러지 말라고 몇 년을 가르치셨는데요.
    - id: s-7122-03
      speaker: Haruto
      english: It helps cool them down, so try it.
      korean: 면을 식히는 데 도움이 되니까 한번 해 보세요.

- id: d-7123
  level: A2
  topic: Culture
  title: The mask that laughs
  voices: { Dancer: male, Phoebe: female }
  sentences:
    - id: s-7123-00
      speaker: Phoebe
      english: I loved the dance, but I couldn't follow the story.
      korean: 춤은 정말 좋았는데 줄거리는 못 따라갔어요.
      notes:
        - phrase: follow the story
          meaning: 줄거리를 이해하다
          explanation: 설명이나 이야기의 흐름을 놓치지 않는 것도 follow예요.
    - id: s-7123-01
      speaker: Dancer
      english: We were making fun of a rich, foolish man.
      korean: 돈 많고 어리석은 양반을 놀리는 내용이었어요.
      notes:
        - phrase: making fun of
          meaning: ~을 놀리는
          explanation: 재미있게 논다는 have fun과 헷갈리지 마세요.
    - id: s-7123-02
      speaker: Phoebe
      english: Wasn't that dangerous in the old days?
      korean: 옛날엔 그러면 위험하지 않았어요?
    - id: s-7123-03
      speaker: Dancer
      english: With a mask on, a farmer could say anything.
      korean: 탈을 쓰면 농부도 무슨 말이든 할 수 있었죠.
    - id: s-7123-04
      speaker: Phoebe
      english: The face on your mask seemed to change.
      korean: 탈 표정이 바뀌는 것 같던데요.
    - id: s-7123-05
      speaker: Dancer
      english: The chin moves. When I look up, it laughs.
      korean: 턱이 움직여요. 고개를 들면 웃죠.
    - id: s-7123-06
      speaker: Dancer
      english: And when I look down, it gets angry.
      korean: 숙이면 화난 얼굴이 되고요.
    - id: s-7123-07
      speaker: Phoebe
      english: That's amazing. May I try it on?
      korean: 신기하네요. 써 봐도 될까요?
      notes:
        - phrase: try it on
          meaning: 써 보다, 입어 보다
          explanation: 몸에 걸쳐 보는 것에는 on이 꼭 필요해요.
    - id: s-7123-08
      speaker: Dancer
      english: Sure, but be careful. My teacher made it.
      korean: 그럼요, 대신 조심하세요. 제 스승님이 만드신 거예요.

- id: d-7124
  level: A2
  topic: Culture
  title: Scissors on the dinner table
  voices: { Gail: female, Byungho: male }
  sentences:
    - id: s-7124-00
      speaker: Gail
      english: I think someone left their scissors on our table.
      korean: 누가 우리 식탁에 가위를 두고 갔나 봐요.
      notes:
        - phrase: scissors
          meaning: 가위
          explanation: 날이 두 개라 늘 복수형이에요. c는 소리 나지 않아요.
    - id: s-7124-01
      speaker: Byungho
      english: Those are for cutting meat and noodles.
      korean: 고기랑 면을 자르는 거예요.
    - id: s-7124-02
      speaker: Gail
      english: That's so much faster than a knife!
      korean: 칼보다 훨씬 빠르네요!
    - id: s-7124-03
      speaker: Gail
      english: Why don't we do this at home?
      korean: 우리는 왜 이렇게 안 할까요?

- id: d-7125
  level: A2
  topic: Culture
  title: The faces on the wall
  voices: { Artist: female, Ramon: male }
  sentences:
    - id: s-7125-00
      speaker: Ramon
      english: Are you allowed to paint on that wall?
      korean: 그 벽에 그림 그려도 되는 거예요?
      notes:
        - phrase: allowed to
          meaning: ~해도 되는
          explanation: 규칙상 허락됐는지를 물어요. aloud와 발음이 같아요.
    - id: s-7125-01
      speaker: Artist
      english: Yes, the owner asked me for a mural.
      korean: 네, 건물 주인이 벽화를 부탁했어요.
    - id: s-7125-02
      speaker: Ramon
      english: Who are all these people? Are they famous?
      korean: 이 사람들은 다 누구예요? 유명한 사람들이에요?
    - id: s-7125-03
      speaker: Artist
      english: They played music on this street sixty years ago.
      korean: 60년 전에 이 거리에서 연주하던 분들이에요.
    - id: s-7125-04
      speaker: Artist
      english: There were ten jazz clubs here back then.
      korean: 그땐 여기 재즈 클럽이 열 곳 있었거든요.
      notes:
        - phrase: back then
          meaning: 그 당시에는
          explanation: 앞에서 말한 옛 시절을 지금과 비교하며 가리켜요.
    - id: s-7125-05
      speaker: Ramon
      english: Wait, the man with the trumpet looks familiar.
      korean: 잠깐, 트럼펫 든 분이 낯이 익은데요.
      notes:
        - phrase: looks familiar
          meaning: 낯이 익다
          explanation: 어디서 본 것 같은 대상을 주어로 써요.
    - id: s-7125-06
      speaker: Artist
      english: I found him in an old photo without a name.
      korean: 이름 없는 옛날 사진에서 찾은 분이에요.
    - id: s-7125-07
      speaker: Ramon
      english: I think that's my mother's uncle Louie!
      korean: 저희 어머니의 삼촌인 루이 할아버지 같아요!
    - id: s-7125-08
      speaker: Artist
      english: Please ask her. I'll paint his name under him.
      korean: 어머니께 여쭤봐 주세요. 밑에 성함을 써 넣을게요.

- id: d-7126
  level: A2
  topic: Culture
  title: Not one grain of rice
  voices: { Nun: female, Patrick: male }
  sentences:
    - id: s-7126-00
      speaker: Nun
      english: At the temple, we eat without talking.
      korean: 절에서는 말없이 공양을 해요.
    - id: s-7126-01
      speaker: Nun
      english: Take only as much as you can finish.
      korean: 다 드실 수 있는 만큼만 담으세요.
    - id: s-7126-02
      speaker: Patrick
      english: What happens if I can't finish it?
      korean: 다 못 먹으면 어떻게 돼요?
      notes:
        - phrase: What happens if
          meaning: ~하면 어떻게 돼요
          explanation: 규칙을 어겼을 때의 결과를 물을 때 좋아요.
    - id: s-7126-03
      speaker: Nun
      english: We'll all wait for you. We have time.
      korean: 다 같이 기다려 드려요. 시간은 많으니까요.
    - id: s-7126-04
      speaker: Patrick
      english: Then I'll put some rice back.
      korean: 그럼 밥을 좀 덜어 놓을게요.
    - id: s-7126-05
      speaker: Nun
      english: And save one piece of radish for the end.
      korean: 그리고 무 한 조각은 끝까지 남겨 두세요.
      notes:
        - phrase: save
          meaning: 남겨 두다
          explanation: 나중에 쓰려고 일부러 남기는 것은 save, 그냥 남기는 것은 leave예요.
    - id: s-7126-06
      speaker: Patrick
      english: Is that for dessert?
      korean: 후식인가요?
    - id: s-7126-07
      speaker: Nun
      english: No, you clean your bowl with it and some water.
      korean: 아니요, 물을 붓고 그걸로 그릇을 닦아요.
    - id: s-7126-08
      speaker: Patrick
      english: And where do I pour the water?
      korean: 그 물은 어디에 버려요?
    - id: s-7126-09
      speaker: Nun
      english: You drink it, so nothing is wasted.
      korean: 마셔요. 그래야 버리는 게 없죠.
      notes:
        - phrase: wasted
          meaning: 낭비되는
          explanation: t 뒤의 -ed는 한 음절이 늘어 '웨이스티드'로 읽어요.

- id: d-7127
  level: A2
  topic: Culture
  title: A party without the birthday boy
  voices: { Dad: male, Kelsey: female }
  sentences:
    - id: s-7127-00
      speaker: Dad
      english: Whose birthday party are you going to?
      korean: 누구 생일 파티에 가는 거니?
    - id: s-7127-01
      speaker: Kelsey
      english: My favorite singer's. His fans rented a coffee shop.
      korean: 제가 제일 좋아하는 가수요. 팬들이 카페를 빌렸어요.
    - id: s-7127-02
      speaker: Dad
      english: Wow, you're going to meet him in person?
      korean: 와, 그 가수를 직접 만나는 거야?
      notes:
        - phrase: in person
          meaning: 직접, 실물로
          explanation: 화면이나 전화가 아니라 얼굴을 맞댄다는 뜻이에요.
    - id: s-7127-03
      speaker: Kelsey
      english: No, he won't be there. He's in Korea.
      korean: 아니요, 그 사람은 안 와요. 한국에 있어요.
    - id: s-7127-04
      speaker: Dad
      english: Does he know about this party?
      korean: 이 파티를 하는 건 알고?
    - id: s-7127-05
      speaker: Kelsey
      english: Probably not. Korean fans started doing this years ago.
      korean: 아마 모를걸요. 한국 팬들이 몇 년 전에 시작한 문화예요.
      notes:
        - phrase: Probably not
          meaning: 아마 아닐 거예요
          explanation: 짧게 답할 때 not은 probably 뒤에 와요.
    - id: s-7127-06
      speaker: Dad
      english: So you cheer for someone who can't hear you?
      korean: 그러니까 듣지도 못하는 사람을 응원한다고?
      notes:
        - phrase: cheer for
          meaning: ~을 응원하다
          explanation: 기운 내라는 cheer up과 구별해요.
    - id: s-7127-07
      speaker: Kelsey
      english: Dad, you shout at football on TV every Sunday.
      korean: 아빠도 일요일마다 TV 미식축구에 대고 소리 지르시잖아요.
    - id: s-7127-08
      speaker: Dad
      english: What time should I pick you up?
      korean: 몇 시에 데리러 갈까?

- id: d-7128
  level: A2
  topic: Culture
  title: Don't give her a clock
  voices: { Ling: female, Stuart: male }
  sentences:
    - id: s-7128-00
      speaker: Stuart
      english: I bought this clock for your grandmother's birthday.
      korean: 너희 할머니 생신 선물로 이 시계 샀어.
    - id: s-7128-01
      speaker: Ling
      english: Oh no, you'd better take it back.
      korean: 안 돼, 반품하는 게 좋겠어.
      notes:
        - phrase: you'd better
          meaning: ~하는 게 좋겠다
          explanation: 안 그러면 곤란해진다는 경고가 담겨서 윗사람에게는 조심해요.
    - id: s-7128-02
      speaker: Ling
      english: In Chinese, giving a clock sounds like going to a funeral.
      korean: 중국어로 시계를 준다는 말이 장례를 치른다는 말이랑 소리가 같아.
    - id: s-7128-03
      speaker: Stuart
      english: I'm so glad I showed you first.
      korean: 너한테 먼저 보여 줘서 정말 다행이다.

- id: d-7129
  level: A2
  topic: Culture
  title: Matching shirts on day one hundred
  voices: { Kendra: female, Junsu: male }
  sentences:
    - id: s-7129-00
      speaker: Kendra
      english: Why are you and your girlfriend wearing the same shirt?
      korean: 왜 여자 친구랑 똑같은 셔츠를 입었어?
    - id: s-7129-01
      speaker: Kendra
      english: Was it an accident?
      korean: 우연이야?
    - id: s-7129-02
      speaker: Junsu
      english: No, we did it on purpose.
      korean: 아니, 일부러 맞춘 거야.
      notes:
        - phrase: on purpose
          meaning: 일부러
          explanation: 반대말인 '우연히, 실수로'는 by accident예요.
    - id: s-7129-03
      speaker: Junsu
      english: Lots of Korean couples wear matching clothes.
      korean: 한국 커플들은 옷을 많이 맞춰 입어.
      notes:
        - phrase: matching clothes
          meaning: 커플룩
          explanation: couple look은 한국식 표현이에요. matching outfits라고도 해요.
    - id: s-7129-04
      speaker: Kendra
      english: Is today a special day?
      korean: 오늘 특별한 날이야?
    - id: s-7129-05
      speaker: Junsu
      english: We started dating a hundred days ago.
      korean: 사귄 지 백 일 됐어.
      notes:
        - phrase: started dating
          meaning: 사귀기 시작했다
          explanation: 동사 date는 한 번의 데이트뿐 아니라 사귀는 관계도 뜻해요.
    - id: s-7129-06
      speaker: Kendra
      english: You count the days? How do you remember?
      korean: 날짜를 세? 그걸 어떻게 기억해?
    - id: s-7129-07
      speaker: Junsu
      english: There's an app for it.
      korean: 세어 주는 앱이 있어.
    - id: s-7129-08
      speaker: Kendra
      english: That's sweet. Have a great time tonight!
      korean: 귀엽다. 오늘 밤 즐겁게 보내!

- id: d-7130
  level: A2
  topic: Culture
  title: The hands tell the story
  voices: { Teacher: female, Wonho: male }
  sentences:
    - id: s-7130-00
      speaker: Wonho
      english: I thought hula was just a show for tourists.
      korean: 훌라는 그냥 관광객용 공연인 줄 알았어요.
    - id: s-7130-01
      speaker: Teacher
      english: It's much more than that in Hawaii.
      korean: 하와이에서는 그보다 훨씬 큰 의미가 있어요.
      notes:
        - phrase: much more than
          meaning: ~보다 훨씬 더
          explanation: 비교급을 강조할 때는 very가 아니라 much를 써요.
    - id: s-7130-02
      speaker: Teacher
      english: Before we had books, we kept our history in songs and dances.
      korean: 책이 있기 전에는 노래와 춤에 역사를 담았어요.
    - id: s-7130-03
      speaker: Wonho
      english: So does every move mean something?
      korean: 그럼 동작마다 뜻이 있어요?
    - id: s-7130-04
      speaker: Teacher
      english: Most of them do. Can you guess this one?
      korean: 대부분 그래요. 이건 뭔지 맞혀 볼래요?
      notes:
        - phrase: Most of them
          meaning: 그중 대부분
          explanation: them 앞에는 of가 필요해요. almost of them이라고는 하지 않아요.
    - id: s-7130-05
      speaker: Wonho
      english: Your fingers are coming down slowly. Is it rain?
      korean: 손가락이 천천히 내려오네요. 비예요?
    - id: s-7130-06
      speaker: Teacher
      english: Yes, this song is about the rain in my valley.
      korean: 네, 우리 골짜기에 내리는 비에 관한 노래예요.
    - id: s-7130-07
      speaker: Wonho
      english: Is it okay for men to learn it, too?
      korean: 남자가 배워도 괜찮아요?
      notes:
        - phrase: Is it okay for
          meaning: ~가 해도 괜찮아요?
          explanation: for 뒤에 사람, to 뒤에 행동을 넣어 물어요.
    - id: s-7130-08
      speaker: Teacher
      english: Of course. Take off your shoes and bend your knees.
      korean: 물론이죠. 신발 벗고 무릎을 굽혀 보세요.
